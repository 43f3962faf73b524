from vertecor.clinics.models import Role
from vertecor.invites.models import Invite, InviteStatus
from vertecor.mail import send_mail
from vertecor.resources import Resources

ROLE_PHRASES = {Role.CLINICIAN: "a clinician", Role.ADMIN: "an administrator"}
INVITE_BODY = """\
{clinic_name} has invited you to Vertecor as {role}.

Open the Vertecor app and join with these details:

Clinic ID: {invite.clinic_id}
Invite code: {invite.code}

The code works once and expires on {invite.expires_at:%d %B %Y}.
"""


def mail_invite(resources: Resources, code: str) -> None:
    with resources.database.begin() as session:
        invite = session.get_one(Invite, code)
        clinic_name = invite.clinic.name
    if invite.email is None or invite.status is not InviteStatus.ACTIVE:
        return
    body = INVITE_BODY.format(
        clinic_name=clinic_name, role=ROLE_PHRASES[invite.role], invite=invite
    )
    send_mail(resources.settings, invite.email, "Your Vertecor invite", body)
