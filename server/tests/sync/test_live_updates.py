from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect, status
from sqlalchemy.exc import OperationalError

from vertecor.sync import live


@contextmanager
def open_socket(device):
    with device.client.websocket_connect("/sync/live") as socket:
        socket.send_text(device.account.token)
        assert socket.receive_text() == "pull"
        yield socket


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_text()
    return disconnect.value.code


def test_push_signals_the_clinics_devices(device, colleague_device):
    with open_socket(device) as socket:
        colleague_device.create_patient()

        assert socket.receive_text() == "pull"


def test_unknown_token_closes_the_socket(client):
    with client.websocket_connect("/sync/live") as socket:
        socket.send_text("unknown")

        assert receive_close_code(socket) == status.WS_1008_POLICY_VIOLATION


def test_missing_token_closes_the_socket(client, monkeypatch):
    monkeypatch.setattr(live, "TOKEN_TIMEOUT_SECONDS", 0.01)

    with client.websocket_connect("/sync/live") as socket:
        assert receive_close_code(socket) == status.WS_1008_POLICY_VIOLATION


def test_signed_out_member_gets_no_further_signal(client, device, colleague_device):
    with open_socket(device) as socket:
        client.post("/auth/logout", headers=device.account.headers)
        colleague_device.create_patient()

        assert receive_close_code(socket) == status.WS_1008_POLICY_VIOLATION


def test_revoked_token_closes_an_idle_socket(client, device, monkeypatch):
    monkeypatch.setattr(live, "TOKEN_RECHECK_INTERVAL_SECONDS", 0.01)

    with open_socket(device) as socket:
        client.post("/auth/logout", headers=device.account.headers)

        assert receive_close_code(socket) == status.WS_1008_POLICY_VIOLATION


def test_database_outage_closes_the_socket_for_a_retry(client, device, monkeypatch):
    def refuse_connection(*_):
        raise OperationalError(None, None, ConnectionRefusedError())

    monkeypatch.setattr(live, "authenticate_token", refuse_connection)

    with client.websocket_connect("/sync/live") as socket:
        socket.send_text(device.account.token)

        assert receive_close_code(socket) == status.WS_1013_TRY_AGAIN_LATER
