import os

import pytest

from training.dataset import DATA_DIRECTORY_VARIABLE, load_radiographs


@pytest.fixture(scope="session")
def held_out_radiographs():
    if not os.environ.get(DATA_DIRECTORY_VARIABLE):
        message = f"{DATA_DIRECTORY_VARIABLE} is not set, so the real radiographs are unavailable"
        if os.environ.get("REQUIRE_RADIOGRAPHS") == "1":
            pytest.fail(message)
        pytest.skip(message)
    return load_radiographs("validation", "test")
