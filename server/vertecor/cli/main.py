"""The `vertecor` command."""

import sys

import typer

from vertecor.cli.measure import measure_files


def create_cli(*, includes_server_commands: bool = True) -> typer.Typer:
    application = typer.Typer(
        help="Run and operate the Vertecor server.",
        # A callback keeps `measure` a subcommand when it is the only one.
        callback=lambda: None,
        no_args_is_help=True,
        add_completion=False,
        pretty_exceptions_enable=False,
    )
    application.command("measure")(measure_files)
    if includes_server_commands:
        from vertecor.cli.server import server_commands

        application.add_typer(server_commands)
    return application


def run_cli() -> None:
    """`measure` skips the database and broker imports, which take longer than a measurement."""
    create_cli(includes_server_commands=sys.argv[1:2] != ["measure"])()
