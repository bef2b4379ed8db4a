import re
import socket
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller


class Mailbox:
    """An aiosmtpd handler that records messages, or refuses recipients when told to."""

    def __init__(self):
        self.messages = []
        self.is_refusing = False

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802 (aiosmtpd's hook name)
        if self.is_refusing:
            return f"450 {address} is unavailable"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def get_last_code(self):
        return re.search(r"\d{6}", self.messages[-1].get_content())[0]


@pytest.fixture
def mailbox():
    return Mailbox()


@pytest.fixture
def smtp_port(mailbox):
    with socket.create_server(("127.0.0.1", 0)) as probe:
        port = probe.getsockname()[1]
    controller = Controller(mailbox, hostname="127.0.0.1", port=port)
    controller.start()
    yield port
    controller.stop()


@pytest.fixture
def smtp_overrides():
    """Parametrize this fixture to change the SMTP settings of one test."""
    return {}


@pytest.fixture
def setting_overrides(smtp_port, smtp_overrides):
    return {
        "smtp_host": "127.0.0.1",
        "smtp_port": smtp_port,
        "smtp_security": "none",
        "smtp_sender": "Lobbylark <codes@lobbylark.example>",
    } | smtp_overrides


@pytest.fixture
def request_code(client, mailbox):
    def request_code(email):
        client.post("/auth/codes", json={"email": email}).raise_for_status()
        return mailbox.get_last_code()

    return request_code
