"""A real worker with a fake engine. Usage: `python -m tests.support.gated_worker GATE_FILE`.

While GATE_FILE exists, the engine writes its process id into it and blocks.
"""

import os
import sys
from pathlib import Path

from tests.support.fakes import FakeEngine
from tests.support.waiting import wait_until
from vertecor.resources import create_resources
from vertecor.settings import Settings
from vertecor.worker import run_worker


def wait_at_gate():
    gate_path = Path(sys.argv[1])
    if gate_path.exists():
        gate_path.write_text(str(os.getpid()))
        wait_until(lambda: not gate_path.exists(), "the gate opens")


if __name__ == "__main__":
    run_worker(create_resources(Settings()), lambda: FakeEngine(side_effect=wait_at_gate), 1)
