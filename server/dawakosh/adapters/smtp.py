"""Sends mail to the operators' address, over STARTTLS."""

import smtplib
import ssl
from email.message import EmailMessage

from pydantic import BaseModel, Field, SecretStr

SMTP_TIMEOUT_SECONDS = 20


class SmtpSettings(BaseModel):
    smtp_host: str = Field(min_length=1)
    smtp_port: int = 587
    smtp_username: str = Field(min_length=1)
    smtp_password: SecretStr = Field(min_length=1)
    mail_sender: str = Field(min_length=1)
    operator_email: str = Field(min_length=1)


def send_operator_mail(settings: SmtpSettings, subject: str, body: str) -> None:
    message = EmailMessage()
    message["From"] = settings.mail_sender
    message["To"] = settings.operator_email
    message["Subject"] = subject
    message.set_content(body)

    with smtplib.SMTP(settings.smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS) as smtp:
        smtp.starttls(context=ssl.create_default_context())
        smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        smtp.send_message(message)
