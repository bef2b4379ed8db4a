"""Sends plain-text email over SMTP."""

import logging
from datetime import datetime
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid, parseaddr

import aiosmtplib

from lobbylark.errors import ServiceUnavailableError
from lobbylark.settings import Settings

logger = logging.getLogger(__name__)

# Below the app's 10-second request timeout, so that the app receives the error.
SMTP_TIMEOUT_SECONDS = 8


class MailNotConfiguredError(ServiceUnavailableError):
    code = "mail_not_configured"


class MailDeliveryError(ServiceUnavailableError):
    code = "mail_delivery_failed"


def send_email(
    *, settings: Settings, recipient: str, subject: str, text: str, now: datetime
) -> None:
    if settings.smtp_host is None or settings.smtp_sender is None:
        raise MailNotConfiguredError("SMTP_HOST and SMTP_SENDER must be set to send email")

    _, sender_address = parseaddr(settings.smtp_sender)
    message = EmailMessage()
    message["From"] = settings.smtp_sender
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = format_datetime(now)
    message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    message.set_content(text)

    try:
        aiosmtplib.send_sync(
            message,
            recipients=[recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        # The error's text can quote the recipient, so only its type is logged.
        logger.error("SMTP delivery failed with %s", type(error).__name__)
        raise MailDeliveryError("The SMTP server did not accept the email; retry later") from None
