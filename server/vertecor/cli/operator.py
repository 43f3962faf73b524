"""Commands for the operator who manages clinic agreements."""

import re
from datetime import datetime
from typing import Annotated

import typer
from rich.console import Console
from rich.table import Table
from sqlalchemy import func, select

from vertecor.auth.models import User
from vertecor.auth.service import erase_user
from vertecor.auth.users import find_user, lock_user
from vertecor.bug_reports.models import BugReport
from vertecor.cli.environment import exit_with_error, open_transaction
from vertecor.clinics import service as clinics
from vertecor.clinics.models import Clinic, Member, Role, Tier
from vertecor.codes import normalize_code
from vertecor.invites.models import Invite
from vertecor.invites.service import create_invite
from vertecor.usage.models import UsageMonth
from vertecor.usage.service import get_current_month, sum_usage
from vertecor.validation import collapse_whitespace

MAX_CLINIC_NAME_LENGTH = 120
CONTROL_CHARACTERS = re.compile(r"[\x00-\x09\x0b-\x1f\x7f-\x9f]")

clinic_commands = typer.Typer(help="Create and manage clinics.", no_args_is_help=True)

ClinicId = Annotated[str, typer.Argument(callback=normalize_code)]


@clinic_commands.command("create")
def create_clinic(
    name: Annotated[str, typer.Argument(callback=collapse_whitespace)],
    tier: Annotated[Tier, typer.Option(case_sensitive=False)] = Tier.FREE,
) -> None:
    """Create a clinic, and print its ID and first admin invite."""
    if not 1 <= len(name) <= MAX_CLINIC_NAME_LENGTH:
        exit_with_error(f"NAME must have 1 to {MAX_CLINIC_NAME_LENGTH} characters.")
    with open_transaction() as session:
        invite = create_invite(session, clinics.create_clinic(session, name, tier).id, Role.ADMIN)
    _print_invite(invite)


@clinic_commands.command("invite")
def invite_admin(clinic_id: ClinicId) -> None:
    """Issue a new admin invite."""
    with open_transaction() as session:
        invite = create_invite(session, clinics.get_clinic(session, clinic_id).id, Role.ADMIN)
    _print_invite(invite)


@clinic_commands.command("set-tier")
def set_tier(
    clinic_id: ClinicId, tier: Annotated[Tier, typer.Argument(case_sensitive=False)]
) -> None:
    """Set a clinic's tier. It applies from the members' next request."""
    with open_transaction() as session:
        clinic = clinics.get_clinic(session, clinic_id)
        clinic.tier = tier
    typer.echo(f"{clinic.name} is on the {tier} tier.")


@clinic_commands.command("list")
def list_clinics(
    month: Annotated[
        datetime | None, typer.Option(formats=["%Y-%m"], help="Default: this month in UTC.")
    ] = None,
) -> None:
    """List the clinics with their usage in one month."""
    month_text = f"{month:%Y-%m}" if month else get_current_month()
    table = Table("ID", "Name", "Tier", "Members", "Previews", "Saves", title=month_text)
    member_count = select(func.count()).where(Member.clinic_id == Clinic.id).scalar_subquery()
    with open_transaction() as session:
        for clinic, count in session.execute(select(Clinic, member_count).order_by(Clinic.name)):
            usage = sum_usage(session, month_text, UsageMonth.clinic_id == clinic.id)
            table.add_row(clinic.id, clinic.name, clinic.tier, *map(str, (count, *usage)))
    Console(markup=False, emoji=False).print(table)


def delete_account(email: str) -> None:
    """Delete the account of a removed member, who can no longer do so in the app."""
    with open_transaction() as session:
        user = find_user(session, email.strip().lower())
        if user is None or lock_user(session, user.id) is None:
            exit_with_error(f"no account has the email {email}.")
        if session.get(Member, user.id) is not None:
            exit_with_error("the account belongs to a clinic. Its admin must remove it first.")
        erase_user(session, user)
    typer.echo(f"Deleted {user.email}.")


def list_bug_reports(limit: Annotated[int, typer.Option(min=1, max=10_000)] = 20) -> None:
    """Print the newest problem reports. Image paths are relative to MEDIA_DIRECTORY."""
    query = select(BugReport, User.email).outerjoin(User).order_by(BugReport.created_at.desc())
    with open_transaction() as session:
        rows = session.execute(query.limit(limit)).all()
    if not rows:
        typer.echo("No problem reports.")
    for report, email in rows:
        fields = {
            "Report": f"{report.id} ({report.created_at:%Y-%m-%d %H:%M %Z})",
            "From": f"{email or 'deleted account'}, clinic {report.clinic_id}",
            "Device": report.device,
            "Context": report.context,
            "Image": report.image_name,
            "Description": report.description.replace("\n", "\n  "),
        }
        text = "".join(f"{label}: {value}\n" for label, value in fields.items() if value)
        # The text comes from users, so terminal escape sequences must not pass.
        typer.echo(CONTROL_CHARACTERS.sub(" ", text))


def _print_invite(invite: Invite) -> None:
    typer.echo(f"Clinic ID: {invite.clinic_id}")
    typer.echo(f"Admin invite code: {invite.code}")
    typer.echo(f"Expires: {invite.expires_at:%Y-%m-%d %H:%M %Z}")
