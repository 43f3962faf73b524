"""JSON logs on standard error. Events carry identifiers and timings, never request content."""

import logging
import traceback

import structlog
from aiosmtplib import SMTPRecipientsRefused, SMTPResponseException
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

logger = structlog.stdlib.get_logger("vertecor")

# Their messages quote row values, request values or a mail recipient.
SENSITIVE_ERRORS = (SQLAlchemyError, ValidationError, SMTPResponseException, SMTPRecipientsRefused)


def configure_logging() -> None:
    processors: list[structlog.typing.Processor] = [
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(), foreign_pre_chain=processors
        )
    )
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("vertecor").setLevel(logging.INFO)


def log_exception(event: str, error: BaseException, **fields: object) -> None:
    """Log `error`, without its message if it is one of `SENSITIVE_ERRORS`."""
    logger.error(
        event,
        error_type=type(error).__name__,
        cause_type=type(error.__cause__).__name__ if error.__cause__ else None,
        error_message=None if isinstance(error, SENSITIVE_ERRORS) else str(error),
        traceback="".join(traceback.format_tb(error.__traceback__)),
        **fields,
    )
