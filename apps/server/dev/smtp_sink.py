"""A loopback SMTP server that delivers nothing, and keeps the sign-in codes in memory."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from email.message import Message

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message as MessageHandler

from dev.loopback import LOOPBACK_HOST, find_free_port

SIGN_IN_CODE_PATTERN = re.compile(r"\b\d{6}\b")


class SmtpSink(MessageHandler):
    def __init__(self) -> None:
        super().__init__()
        self.codes_by_email: dict[str, str] = {}
        self.last_code: str | None = None

    def handle_message(self, message: Message) -> None:
        if match := SIGN_IN_CODE_PATTERN.search(message["Subject"]):
            self.last_code = self.codes_by_email[message["X-RcptTo"].lower()] = match.group()

    def clear_codes(self) -> None:
        self.codes_by_email.clear()
        self.last_code = None


@contextmanager
def serve_smtp_sink(sink: SmtpSink) -> Iterator[int]:
    """Yield the port. aiosmtpd's controller cannot take port 0, so a free one is found first."""
    port = find_free_port()
    controller = Controller(sink, hostname=LOOPBACK_HOST, port=port, server_hostname="localhost")
    controller.start()
    try:
        yield port
    finally:
        controller.stop()
