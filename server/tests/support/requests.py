"""Requests that many tests send. `client` is a `TestClient` or an `httpx2.Client`."""

from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from typing import TypeVar
from uuid import uuid4

from httpx2 import Client, Response

from tests.support.accounts import PASSWORD, Account
from tests.support.images import create_jpeg
from tests.support.waiting import wait_until

T = TypeVar("T")


def post_analysis(
    client: Client,
    account: Account,
    key: str | None = None,
    content: bytes | None = None,
    **fields: str,
) -> Response:
    return client.post(
        "/analysis",
        headers={**account.headers, "Idempotency-Key": key or str(uuid4())},
        files={"image": ("image.jpg", create_jpeg() if content is None else content)},
        data=fields,
    )


def start_job(
    client: Client, account: Account, key: str | None = None, content: bytes | None = None
) -> str:
    """Return the path of the job."""
    response = post_analysis(client, account, key, content)
    assert response.status_code == 202, response.text
    return f"/analysis/{response.json()['jobId']}"


def get_job(client: Client, account: Account, job_path: str, wait: float = 0) -> dict:
    response = client.get(job_path, headers=account.headers, params={"wait": wait})
    assert response.status_code == 200, response.text
    return response.json()


def get_job_outcome(client: Client, account: Account, job_path: str) -> tuple[str, str | None]:
    job = get_job(client, account, job_path)
    return job["state"], job["error"]


def wait_for_job(client: Client, account: Account, job_path: str) -> dict:
    def get_ended_job() -> dict | None:
        job = get_job(client, account, job_path, wait=10)
        return job if job["state"] in ("done", "failed") else None

    return wait_until(get_ended_job, "the job has ended")


def measure_image(
    client: Client, account: Account, key: str | None = None, content: bytes | None = None
) -> dict:
    """Upload an image and return its job once a worker has ended it."""
    return wait_for_job(client, account, start_job(client, account, key, content))


def get_counters(client: Client, account: Account) -> tuple[int, int]:
    """Return this month's previews and saves."""
    usage = client.get("/me", headers=account.headers).json()["usage"]
    return usage["previews"], usage["saves"]


def log_in(client: Client, email: str, password: str = PASSWORD, **fields: object) -> Response:
    return client.post("/auth/login", json={"email": email, "password": password, **fields})


def register(client: Client, invite: dict[str, str], **fields: str) -> Response:
    defaults = {"email": "new@example.com", "password": PASSWORD, "displayName": "New clinician"}
    return client.post("/auth/register", json={**invite, **defaults, **fields})


def post_bug_report(
    client: Client, account: Account, image: bytes | None = None, **fields: str
) -> Response:
    values = {"description": "It failed", "device": '{"model": "Test phone"}', **fields}
    parts = {name: (None, value.encode()) for name, value in values.items()}
    if image is not None:
        parts["image"] = ("image.jpg", image)
    return client.post("/bug-reports", headers=account.headers, files=parts)


def get_error(response: Response) -> tuple[int, str | None]:
    return response.status_code, response.json().get("code") if response.content else None


def run_in_parallel(count: int, action: Callable[[int], T]) -> list[T]:
    """Call `action` with each index below `count`, all at the same moment."""
    barrier = Barrier(count)

    def run_action(index: int) -> T:
        barrier.wait()
        return action(index)

    with ThreadPoolExecutor(count) as executor:
        return list(executor.map(run_action, range(count)))
