"""Mail to the server's operator."""

import asyncio

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail

from lisan.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 20


class MailError(Exception):
    """The SMTP server cannot be reached, or refused the message."""


def send_operator_mail(settings: SmtpSettings, subject: str, body: str) -> None:
    """Send a plain-text message, or raise `MailError`. Blocks, so it must not run in an event loop."""
    config = ConnectionConfig(
        MAIL_SERVER=settings.host,
        MAIL_PORT=settings.port,
        MAIL_STARTTLS=settings.security == "starttls",
        MAIL_SSL_TLS=settings.security == "tls",
        USE_CREDENTIALS=bool(settings.username),
        MAIL_USERNAME=settings.username,
        MAIL_PASSWORD=settings.password,
        MAIL_FROM=settings.sender,
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )
    recipient = NameEmail("Lisan operator", settings.recipient)
    message = MessageSchema(recipients=[recipient], subject=subject, body=body, subtype=MessageType.plain)
    try:
        asyncio.run(FastMail(config).send_message(message))
    except Exception as error:
        # fastapi-mail wraps connection errors only; those of the SMTP dialogue have no common base with them.
        raise MailError(f"cannot send mail through {settings.host}:{settings.port}") from error
