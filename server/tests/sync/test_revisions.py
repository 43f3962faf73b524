from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import time_machine

from tests.support.database import has_blocked_session
from tests.support.requests import run_in_parallel
from tests.support.sync import build_patient, build_record_set
from tests.support.waiting import TIMEOUT_SECONDS, wait_until
from vertecor.auth.tokens import authenticate_token
from vertecor.clock import get_current_time
from vertecor.sync.push import apply_request
from vertecor.sync.schemas import PushRequest


def list_names(page):
    return [patient["name"] for patient in page["patients"]]


def test_transaction_that_commits_late_is_still_pulled(resources, device, colleague_device):
    member = authenticate_token(resources, device.account.token)
    late_request = PushRequest.model_validate(build_record_set([build_patient(name="Late")]))

    with ThreadPoolExecutor(1) as executor:
        with resources.database.begin() as late_session:
            apply_request(late_session, member, late_request)
            late_session.flush()
            second_push = executor.submit(
                colleague_device.push, patients=[build_patient(name="Second")]
            )
            wait_until(
                lambda: second_push.done() or has_blocked_session(resources.database),
                "the push ends or waits",
            )
            first_page = device.pull()
        second_push.result(TIMEOUT_SECONDS)

    second_page = device.pull(since=first_page["cursor"])
    assert list_names(first_page) + list_names(second_page) == ["Late", "Second"]


def test_change_is_pulled_after_the_server_clock_goes_back(device):
    device.create_patient()
    cursor = device.pull()["cursor"]

    with time_machine.travel(get_current_time() - timedelta(minutes=30)):
        device.push(patients=[build_patient(name="After the clock change")])

    assert list_names(device.pull(since=cursor)) == ["After the clock change"]


def test_pulls_during_parallel_pushes_miss_nothing(device):
    pulled_names, cursor = [], device.pull()["cursor"]

    def pull_changes():
        nonlocal cursor
        page = device.pull(since=cursor)
        pulled_names.extend(list_names(page))
        cursor = page["cursor"]

    def push_or_pull(index):
        for step in range(5):
            if index == 0:
                pull_changes()
            else:
                device.push(patients=[build_patient(name=f"{index}-{step}")])

    run_in_parallel(5, push_or_pull)
    pull_changes()

    assert sorted(pulled_names) == [f"{index}-{step}" for index in range(1, 5) for step in range(5)]
