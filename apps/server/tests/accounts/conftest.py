import pytest

from dev.smtp_sink import SmtpSink, serve_smtp_sink


class Mailbox(SmtpSink):
    """A sink that also keeps whole messages, and refuses them when told to."""

    def __init__(self):
        super().__init__()
        self.messages = []
        self.is_refusing = False

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if self.is_refusing:
            return f"450 {envelope.rcpt_tos[0]} is unavailable"
        return await super().handle_DATA(server, session, envelope)

    def handle_message(self, message):
        super().handle_message(message)
        self.messages.append(message)


@pytest.fixture
def mailbox():
    return Mailbox()


@pytest.fixture
def smtp_port(mailbox):
    with serve_smtp_sink(mailbox) as port:
        yield port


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
        return mailbox.last_code

    return request_code
