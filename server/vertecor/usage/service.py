"""Monthly counters and the free tier's limits.

A caller that checks a limit or changes a counter holds the user's row lock (`lock_user`).
"""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from vertecor.clinics.models import Tier
from vertecor.clock import get_current_time
from vertecor.errors import ApiError, ErrorCode
from vertecor.usage.models import UsageMonth
from vertecor.usage.schemas import Usage

FREE_PREVIEW_LIMIT = 7
FREE_SAVE_LIMIT = 5


def get_current_month() -> str:
    return get_current_time().strftime("%Y-%m")


def sum_usage(session: Session, month: str, condition: ColumnElement[bool]) -> tuple[int, int]:
    """Return the previews and saves in `month` of the rows that match `condition`."""
    previews, saves = session.execute(
        select(func.sum(UsageMonth.previews), func.sum(UsageMonth.saves)).where(
            UsageMonth.month == month, condition
        )
    ).one()
    return previews or 0, saves or 0


def get_usage(session: Session, user_id: UUID, tier: Tier) -> Usage:
    month = get_current_month()
    previews, saves = sum_usage(session, month, UsageMonth.user_id == user_id)
    return Usage(
        month=month,
        previews=previews,
        saves=saves,
        preview_limit=FREE_PREVIEW_LIMIT if tier is Tier.FREE else None,
        save_limit=FREE_SAVE_LIMIT if tier is Tier.FREE else None,
    )


def check_save_allowed(usage: Usage) -> None:
    if usage.save_limit is not None and usage.saves >= usage.save_limit:
        raise ApiError(ErrorCode.LIMIT_REACHED)


def check_preview_allowed(usage: Usage, reserved_count: int) -> None:
    """Either limit blocks a preview. `reserved_count` running jobs may each still count one."""
    check_save_allowed(usage)
    if usage.preview_limit is not None and usage.previews + reserved_count >= usage.preview_limit:
        raise ApiError(ErrorCode.LIMIT_REACHED)


def add_usage(
    session: Session, clinic_id: str, user_id: UUID, *, previews: int = 0, saves: int = 0
) -> None:
    session.execute(
        insert(UsageMonth)
        .values(
            user_id=user_id,
            month=get_current_month(),
            clinic_id=clinic_id,
            previews=previews,
            saves=saves,
        )
        .on_conflict_do_update(
            index_elements=[UsageMonth.user_id, UsageMonth.month, UsageMonth.clinic_id],
            set_={"previews": UsageMonth.previews + previews, "saves": UsageMonth.saves + saves},
        )
    )
