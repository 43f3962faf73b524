from pathlib import Path

import pytest

from vertecor.engine.decoding import decode_radiograph
from vertecor.engine.measuring import Engine

SAMPLE_DIRECTORY = Path(__file__).parents[3] / "dev" / "samples"


@pytest.fixture(scope="session")
def engine():
    return Engine(thread_count=1)


@pytest.fixture(scope="session")
def small_heart():
    return decode_radiograph((SAMPLE_DIRECTORY / "small-heart.jpg").read_bytes())


@pytest.fixture(scope="session")
def large_heart():
    return decode_radiograph((SAMPLE_DIRECTORY / "large-heart.jpg").read_bytes())


@pytest.fixture(scope="session")
def reference(engine, small_heart):
    """The measurement of the unaltered `small_heart`."""
    return engine.measure_radiograph(small_heart)
