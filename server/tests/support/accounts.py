"""Clinics, members and invites, written straight to the database."""

import secrets
from dataclasses import dataclass
from uuid import UUID

from vertecor.auth.hashing import hash_password
from vertecor.auth.models import User
from vertecor.auth.tokens import issue_token
from vertecor.clinics.models import Member, Role, Tier
from vertecor.clinics.service import create_clinic
from vertecor.invites.service import create_invite
from vertecor.resources import Resources
from vertecor.usage.service import add_usage

PASSWORD = "correct horse"
CLINIC_NAME = "Test clinic"


@dataclass(frozen=True)
class Account:
    user_id: UUID
    email: str
    clinic_id: str
    token: str

    @property
    def headers(self) -> dict[str, str]:
        return create_bearer_headers(self.token)


def create_bearer_headers(token: str) -> dict[str, str]:
    return {"Authorization": f"Bearer {token}"}


class AccountFactory:
    def __init__(self, resources: Resources) -> None:
        self._resources = resources

    def create_clinic(self, tier: Tier = Tier.FREE) -> str:
        with self._resources.database.begin() as session:
            return create_clinic(session, CLINIC_NAME, tier).id

    def create_member(
        self, clinic_id: str | None = None, role: Role = Role.CLINICIAN, tier: Tier = Tier.FREE
    ) -> Account:
        """Return a signed-in member. Without `clinic_id`, it is in a new clinic of `tier`."""
        settings = self._resources.settings
        clinic_id = clinic_id or self.create_clinic(tier)
        user = User(
            email=f"{role}-{secrets.token_hex(4)}@example.com",
            password_hash=hash_password(PASSWORD, settings.bcrypt_rounds),
            display_name=f"Test {role}",
        )
        with self._resources.database.begin() as session:
            session.add(user)
            session.flush()
            session.add(Member(user_id=user.id, clinic_id=clinic_id, role=role))
            session.flush()
            return Account(user.id, user.email, clinic_id, issue_token(session, settings, user.id))

    def create_invite(self, clinic_id: str, role: Role = Role.CLINICIAN) -> dict[str, str]:
        """Return the `clinicId` and `inviteCode` fields of a request."""
        with self._resources.database.begin() as session:
            code = create_invite(session, clinic_id, role).code
        return {"clinicId": clinic_id, "inviteCode": code}

    def add_usage(self, account: Account, *, previews: int = 0, saves: int = 0) -> None:
        with self._resources.database.begin() as session:
            add_usage(session, account.clinic_id, account.user_id, previews=previews, saves=saves)
