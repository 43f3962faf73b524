import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from vertecor.settings import Settings

SMTP_TIMEOUT_SECONDS = 10


def send_mail(settings: Settings, recipient: str, subject: str, body: str) -> None:
    """Send a plain-text message, or raise `aiosmtplib.SMTPException` or `OSError`."""
    sender_domain = parseaddr(settings.mail_from)[1].rpartition("@")[2]
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender_domain)
    message.set_content(body)
    password = settings.smtp_password
    asyncio.run(
        aiosmtplib.send(
            message,
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            local_hostname=sender_domain,
            username=settings.smtp_username,
            password=password.get_secret_value() if password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    )
