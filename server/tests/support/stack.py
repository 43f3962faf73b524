"""API and worker processes on a scratch database, for fault tests and benchmarks."""

import os
import signal
import subprocess
import sys
from collections.abc import Iterator, Sequence
from contextlib import contextmanager, suppress
from pathlib import Path

import httpx2

from tests.support.accounts import AccountFactory
from tests.support.network import LOOPBACK, find_free_port
from tests.support.waiting import TIMEOUT_SECONDS, wait_until
from vertecor.resources import create_resources
from vertecor.settings import Settings

CLI_PATH = str(Path(sys.executable).with_name("vertecor"))


class Stack:
    """`overrides` are environment variables of the processes only."""

    def __init__(self, database_url: str, directory: Path, overrides: dict[str, str]) -> None:
        self.directory = directory
        self.port = find_free_port()
        self.url = f"http://{LOOPBACK}:{self.port}"
        variables = {
            "DATABASE_URL": database_url,
            "MEDIA_DIRECTORY": str(directory / "media"),
            "MAIL_FROM": "vertecor@example.com",
            "SMTP_HOST": LOOPBACK,
            "SMTP_SECURITY": "none",
            "BCRYPT_ROUNDS": "4",
        }
        self.environment = {**os.environ, "BROKER_URL": "", **variables, **overrides}
        self.resources = create_resources(
            Settings.model_validate({name.lower(): value for name, value in variables.items()})
        )
        self.accounts = AccountFactory(self.resources)
        self.client = httpx2.Client(
            base_url=self.url,
            timeout=TIMEOUT_SECONDS,
            limits=httpx2.Limits(max_connections=None, max_keepalive_connections=0),
            trust_env=False,
        )
        self.processes: dict[str, subprocess.Popen[bytes]] = {}

    def start_process(self, name: str, command: Sequence[str]) -> None:
        with (self.directory / f"{name}.log").open("ab") as log_file:
            self.processes[name] = subprocess.Popen(
                command,
                env=self.environment,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )

    def start_api(self) -> None:
        self.start_process("api", [CLI_PATH, "serve", "--port", str(self.port)])
        self.wait_until_healthy()

    def wait_until_healthy(self) -> None:
        def is_healthy() -> bool:
            assert self.processes["api"].poll() is None, self.read_log("api")
            try:
                return self.client.get("/health").is_success
            except httpx2.TransportError:
                return False

        wait_until(is_healthy, "the API is healthy")

    def kill_process(self, name: str) -> None:
        """Send SIGKILL to the process and its children."""
        process = self.processes.pop(name)
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()

    def read_log(self, name: str) -> str:
        return (self.directory / f"{name}.log").read_text(errors="replace")


@contextmanager
def open_stack(database_url: str, directory: Path, **overrides: str) -> Iterator[Stack]:
    """Yield a stack with no process running, and kill its processes afterwards."""
    stack = Stack(database_url, directory, overrides)
    try:
        yield stack
    finally:
        for name in list(stack.processes):
            stack.kill_process(name)
        stack.client.close()
        stack.resources.database_engine.dispose()
