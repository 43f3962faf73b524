"""Settings, database access and one-line errors for commands."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn, TypeVar

import typer
from kombu.exceptions import OperationalError as BrokerError
from psycopg.errors import UndefinedTable
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlalchemy.orm import Session

from vertecor.database import create_database, create_database_engine
from vertecor.errors import ApiError
from vertecor.settings import DatabaseSettings

SettingsType = TypeVar("SettingsType", bound=DatabaseSettings)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def load_settings(settings_type: type[SettingsType]) -> SettingsType:
    try:
        return settings_type()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        exit_with_error(f"invalid settings. {'; '.join(problems)}")


@contextmanager
def report_errors() -> Iterator[None]:
    try:
        yield
    except ApiError as error:
        exit_with_error(error.message)
    except OperationalError as error:
        exit_with_error(f"cannot use DATABASE_URL: {str(error.orig).splitlines()[0]}")
    except BrokerError as error:
        exit_with_error(f"cannot connect to the task broker: {str(error).splitlines()[0]}")
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable):
            raise
        exit_with_error("the database schema is missing. Run `vertecor migrate`.")


@contextmanager
def open_transaction() -> Iterator[Session]:
    engine = create_database_engine(load_settings(DatabaseSettings))
    try:
        with report_errors(), create_database(engine).begin() as session:
            yield session
    finally:
        engine.dispose()
