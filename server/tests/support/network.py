"""Loopback servers that tests start themselves."""

import email
import email.policy
import socket
from contextlib import contextmanager

from aiosmtpd.controller import Controller

from tests.support.waiting import TIMEOUT_SECONDS

LOOPBACK = "127.0.0.1"


def find_free_port() -> int:
    with socket.create_server((LOOPBACK, 0)) as server:
        return server.getsockname()[1]


class Mailbox:
    """An aiosmtpd handler. It refuses the first `refusal_count` messages."""

    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.refusal_count = 0

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.refusal_count > 0:
            self.refusal_count -= 1
            return f"451 <{envelope.rcpt_tos[0]}>: Try again later"
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"


@contextmanager
def run_mailbox():
    mailbox = Mailbox()
    controller = Controller(
        mailbox,
        hostname=LOOPBACK,
        port=mailbox.port,
        server_hostname="localhost",
        ready_timeout=TIMEOUT_SECONDS,
    )
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
