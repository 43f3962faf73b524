"""Creates the test logins and the invite of `logins.json`. Safe to run again."""

import json
from pathlib import Path

from sqlalchemy.orm import Session

from vertecor.auth.hashing import hash_password
from vertecor.auth.models import User
from vertecor.auth.users import find_user
from vertecor.cli.environment import open_transaction
from vertecor.clinics.models import Clinic, Member, Role, Tier
from vertecor.clock import get_current_time
from vertecor.invites.models import Invite
from vertecor.invites.service import INVITE_LIFETIME

LOGINS_PATH = Path(__file__).with_name("logins.json")
BCRYPT_ROUNDS = 10
CLINIC_TIERS = {"FREECLINIC": Tier.FREE, "PROCLINIC": Tier.PRO}


def seed_clinic(session: Session, clinic_id: str, tier: Tier) -> None:
    if session.get(Clinic, clinic_id) is None:
        session.add(Clinic(id=clinic_id, name=f"{tier.capitalize()} Test Clinic", tier=tier))
        session.flush()


def seed_login(session: Session, login: dict[str, str]) -> None:
    """Restore the password and the membership, in case they were changed in the app."""
    display_name = f"{CLINIC_TIERS[login['clinicId']].capitalize()} {login['role']}"
    user = find_user(session, login["email"]) or User(
        email=login["email"], display_name=display_name
    )
    user.password_hash = hash_password(login["password"], BCRYPT_ROUNDS)
    session.add(user)
    session.flush()
    session.merge(Member(user_id=user.id, clinic_id=login["clinicId"], role=Role(login["role"])))


def seed_invite(session: Session, invite: dict[str, str]) -> None:
    """Make the invite active again if it was used, revoked or has expired."""
    session.merge(
        Invite(
            code=invite["inviteCode"],
            clinic_id=invite["clinicId"],
            role=Role(invite["role"]),
            expires_at=get_current_time() + INVITE_LIFETIME,
            revoked_at=None,
            used_at=None,
            used_by=None,
        )
    )


def seed_database() -> None:
    with open_transaction() as session:
        for clinic_id, tier in CLINIC_TIERS.items():
            seed_clinic(session, clinic_id, tier)
        for entry in json.loads(LOGINS_PATH.read_text(encoding="utf-8")):
            seed_entry = seed_invite if "inviteCode" in entry else seed_login
            seed_entry(session, entry)


if __name__ == "__main__":
    seed_database()
