import json
from contextlib import closing
from http.client import HTTPConnection
from uuid import UUID

import pytest

from tests.support.accounts import create_bearer_headers
from tests.support.images import create_jpeg
from tests.support.network import LOOPBACK
from tests.support.requests import get_counters, measure_image, wait_for_job
from tests.support.waiting import TIMEOUT_SECONDS


@pytest.fixture
def connection(stack):
    with closing(HTTPConnection(LOOPBACK, stack.port, timeout=TIMEOUT_SECONDS)) as connection:
        yield connection


def send_headers(connection, path, headers, method="POST"):
    connection.putrequest(method, path)
    for name, value in headers.items():
        connection.putheader(name, value)
    connection.endheaders()


def send_partial_upload(stack, account, connection):
    """Send the first half of an upload, and return the second half."""
    request = stack.client.build_request(
        "POST",
        "/analysis",
        headers={**account.headers, "Idempotency-Key": "key"},
        files={"image": ("image.jpg", create_jpeg())},
    )
    body = request.read()
    del request.headers["Host"], request.headers["Accept-Encoding"]
    send_headers(connection, "/analysis", request.headers)
    connection.send(body[: len(body) // 2])
    return body[len(body) // 2 :]


def assert_nothing_remains_and_retry_succeeds(stack, account, list_new_files):
    assert (get_counters(stack.client, account), list_new_files()) == ((0, 0), [])
    assert measure_image(stack.client, account, "key")["state"] == "done"
    assert get_counters(stack.client, account) == (1, 0)


def test_stalled_upload_blocks_no_other_and_can_finish(stack, account, connection):
    remainder = send_partial_upload(stack, account, connection)
    assert measure_image(stack.client, account)["state"] == "done"

    for offset in range(0, len(remainder), 100):
        connection.send(remainder[offset : offset + 100])

    job_path = f"/analysis/{json.load(connection.getresponse())['jobId']}"
    assert wait_for_job(stack.client, account, job_path)["state"] == "done"


def test_connection_dropped_mid_upload(stack, account, connection, list_new_files):
    send_partial_upload(stack, account, connection)

    connection.close()

    assert_nothing_remains_and_retry_succeeds(stack, account, list_new_files)


def test_retry_after_a_lost_response_costs_one_preview(stack, account, connection):
    connection.send(send_partial_upload(stack, account, connection))
    assert connection.getresponse().status == 202
    connection.close()

    assert measure_image(stack.client, account, "key")["state"] == "done"
    assert get_counters(stack.client, account) == (1, 0)


def test_api_restarted_mid_upload(stack, account, connection, list_new_files):
    send_partial_upload(stack, account, connection)

    stack.kill_process("api")
    stack.start_api()

    assert_nothing_remains_and_retry_succeeds(stack, account, list_new_files)


@pytest.mark.parametrize(
    ("path", "content_type", "content_length"),
    [
        ("/auth/login", "application/json", 20_000),
        ("/analysis", "multipart/form-data; boundary=x", 21 * 2**20),
        ("/bug-reports", "multipart/form-data; boundary=x", 21 * 2**20),
    ],
)
def test_oversized_body_is_refused_before_it_is_sent(
    connection, account, path, content_type, content_length
):
    headers = {**account.headers, "Content-Type": content_type, "Content-Length": content_length}
    send_headers(connection, path, headers)

    response = connection.getresponse()

    assert (response.status, json.load(response)["code"]) == (413, "request_too_large")


@pytest.mark.parametrize(
    "route", ["POST /analysis", "POST /bug-reports", "POST /sync", f"PUT /images/{UUID(int=1)}"]
)
def test_unknown_token_is_refused_before_the_body_is_sent(connection, route):
    method, path = route.split()
    headers = {"Content-Type": "multipart/form-data; boundary=x", "Content-Length": 2**20}
    send_headers(connection, path, {**headers, **create_bearer_headers("unknown")}, method)

    response = connection.getresponse()

    assert (response.status, json.load(response)["code"]) == (401, "unauthorized")
