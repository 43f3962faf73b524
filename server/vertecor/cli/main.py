"""The `vertecor` command.

Commands import the web framework and the engine lazily: no process needs both.
"""

from functools import partial
from pathlib import Path
from typing import Annotated

import typer

from vertecor.cli.environment import load_settings, report_errors
from vertecor.cli.measure import measure_files
from vertecor.cli.operator import clinic_commands, delete_account, list_bug_reports
from vertecor.logs import configure_logging
from vertecor.resources import create_resources
from vertecor.settings import DatabaseSettings, Settings

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
KEEP_ALIVE_TIMEOUT_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 5

cli = typer.Typer(
    help="Run and operate the Vertecor server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
cli.add_typer(clinic_commands, name="clinic")
cli.command("delete-account")(delete_account)
cli.command("bug-reports")(list_bug_reports)
cli.command("measure")(measure_files)


@cli.command("migrate")
def migrate_schema() -> None:
    """Bring the database schema up to date."""
    from vertecor.schema_migrations import migrate_database

    with report_errors():
        migrate_database(load_settings(DatabaseSettings))


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Run one API process."""
    import uvicorn

    from vertecor.app import create_app

    resources = create_resources(load_settings(Settings))
    configure_logging()
    with report_errors():
        resources.tasks.connect_broker()
    uvicorn.run(
        create_app(resources),
        host=host,
        port=port,
        log_config=None,
        access_log=False,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


@cli.command("worker")
def start_worker(
    processes: Annotated[int, typer.Option(min=1, help="Images measured at once.")] = 1,
    threads: Annotated[int, typer.Option(min=1, help="Threads per process.")] = 2,
) -> None:
    """Run a worker: analyses, mail and the periodic clean-up."""
    from vertecor.engine.measuring import Engine
    from vertecor.worker import run_worker

    run_worker(create_resources(load_settings(Settings)), partial(Engine, threads), processes)


@cli.command("openapi")
def write_openapi(output_path: Annotated[Path, typer.Argument()] = OPENAPI_PATH) -> None:
    """Write the OpenAPI description of the API."""
    from vertecor.app import render_openapi

    output_path.write_text(render_openapi(), encoding="utf-8")
