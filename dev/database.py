"""Database commands for the dev launcher and the end-to-end tests.

They use the server's driver, so a database URL means the same here as it does to the server.
"""

import argparse
import json
import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict
from psycopg.rows import dict_row

CONNECT_TIMEOUT_SECONDS = 10


def run_on_maintenance_database(url: str, template: sql.SQL) -> None:
    """Run `template` with the name of the database in `url` as its only parameter."""
    name = str(conninfo_to_dict(url)["dbname"])
    with psycopg.connect(
        url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    ) as connection:
        connection.execute(template.format(sql.Identifier(name)))


def create_database_if_missing(url: str) -> None:
    try:
        psycopg.connect(url, connect_timeout=CONNECT_TIMEOUT_SECONDS).close()
    except psycopg.OperationalError:
        run_on_maintenance_database(url, sql.SQL("CREATE DATABASE {}"))


def print_rows(url: str, statement: str, parameters: list[str]) -> None:
    with psycopg.connect(url, row_factory=dict_row) as connection:
        cursor = connection.execute(statement, parameters or None)
        print(json.dumps(cursor.fetchall() if cursor.description else [], default=str))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("command", choices=["create", "drop", "query"])
    parser.add_argument("url")
    parser.add_argument("--statement", default="")
    parser.add_argument("--parameters", type=json.loads, default=[], help="a JSON array")
    arguments = parser.parse_args()
    url = arguments.url.replace("postgresql+psycopg://", "postgresql://")
    try:
        if arguments.command == "create":
            create_database_if_missing(url)
        elif arguments.command == "drop":
            run_on_maintenance_database(url, sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)"))
        else:
            print_rows(url, arguments.statement, arguments.parameters)
    except psycopg.Error as error:
        sys.exit(str(error).splitlines()[0])


if __name__ == "__main__":
    main()
