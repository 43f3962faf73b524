"""The periodic clean-up. It is idempotent, so every worker runs it."""

from vertecor.analysis.tasks import clean_up_analyses
from vertecor.auth.password_reset import delete_expired_reset_codes
from vertecor.auth.tokens import delete_expired_tokens
from vertecor.images.files import clean_up_images
from vertecor.rate_limits.service import delete_expired_counters
from vertecor.resources import Resources
from vertecor.task_queue import delete_consumed_messages

ROW_CLEANUPS = (
    delete_expired_tokens,
    delete_expired_reset_codes,
    delete_expired_counters,
    delete_consumed_messages,
)


def clean_up(resources: Resources) -> None:
    clean_up_analyses(resources)
    clean_up_images(resources)
    for delete_rows in ROW_CLEANUPS:
        with resources.database.begin() as session:
            delete_rows(session)
