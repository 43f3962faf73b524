"""A scratch PostgreSQL server that a test can stop, crash and start again."""

import os
import shutil
import subprocess
import tempfile
from contextlib import contextmanager
from pathlib import Path

from tests.support.network import LOOPBACK, find_free_port

# PostgreSQL refuses to run as root.
SYSTEM_USER = "nobody" if os.geteuid() == 0 else None


class DatabaseServer:
    def __init__(self, data_directory):
        self._data_directory = data_directory
        self._port = find_free_port()
        self.url = f"postgresql://postgres@{LOOPBACK}:{self._port}/postgres"
        self._run_pg_ctl("init", "--options", "--username=postgres --encoding=UTF8 --no-locale")

    def start(self):
        options = f"-h {LOOPBACK} -p {self._port} -c unix_socket_directories="
        self._run_pg_ctl("start", "--log", "server.log", "--options", options)

    def stop(self, mode="fast"):
        self._run_pg_ctl("stop", "--mode", mode)

    @contextmanager
    def cause_outage(self, mode="fast"):
        """`mode` "immediate" is a crash: the next start replays the write-ahead log."""
        self.stop(mode)
        try:
            yield
        finally:
            self.start()

    def _run_pg_ctl(self, *arguments):
        binary_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        command = [Path(binary_directory, "pg_ctl"), "--pgdata", self._data_directory, *arguments]
        subprocess.run(command, cwd=self._data_directory, user=SYSTEM_USER, check=True)


@contextmanager
def run_database_server():
    with tempfile.TemporaryDirectory() as data_directory:
        if SYSTEM_USER:
            shutil.chown(data_directory, SYSTEM_USER)
        server = DatabaseServer(data_directory)
        server.start()
        try:
            yield server
        finally:
            server.stop()
