"""The commands that run and operate a server.

Commands import the web framework and the engine lazily: no process needs both.
"""

from functools import partial
from pathlib import Path
from typing import Annotated

import typer

from vertecor.cli.environment import exit_with_error, load_settings, report_errors
from vertecor.cli.operator import clinic_commands, delete_account, list_bug_reports
from vertecor.logs import configure_logging
from vertecor.resources import create_resources
from vertecor.settings import DatabaseSettings, Settings
from vertecor.validation import collapse_whitespace

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
KEEP_ALIVE_TIMEOUT_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 5
# A client's only WebSocket message is its token.
MAX_WEBSOCKET_MESSAGE_BYTES = 1024

server_commands = typer.Typer()
server_commands.add_typer(clinic_commands, name="clinic")
server_commands.command("delete-account")(delete_account)
server_commands.command("bug-reports")(list_bug_reports)


@server_commands.command("migrate")
def migrate_schema() -> None:
    """Bring the database schema up to date."""
    from vertecor.schema_migrations import migrate_database

    with report_errors():
        migrate_database(load_settings(DatabaseSettings))


@server_commands.command("serve")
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
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
    )


@server_commands.command("worker")
def start_worker(
    processes: Annotated[int, typer.Option(min=1, help="Images measured at once.")] = 1,
    threads: Annotated[int, typer.Option(min=1, help="Threads per process.")] = 2,
) -> None:
    """Run a worker: analyses, mail and the periodic clean-up."""
    from vertecor.engine.measuring import Engine
    from vertecor.worker import run_worker

    settings = load_settings(Settings)
    # Celery only logs an error in a pool process. One thread leaves no thread pool to be forked.
    try:
        Engine(thread_count=1)
    except Exception as error:
        exit_with_error(f"cannot load the model: {collapse_whitespace(str(error))}")
    run_worker(create_resources(settings), partial(Engine, threads), processes)


@server_commands.command("openapi")
def write_openapi(output_path: Annotated[Path, typer.Argument()] = OPENAPI_PATH) -> None:
    """Write the OpenAPI description of the API."""
    from vertecor.app import render_openapi

    output_path.write_text(render_openapi(), encoding="utf-8")
