"""Outgoing mail. Flask-Mail opens SMTP without a timeout, so only time-limited tasks send."""

from typing import Protocol

from flask import Flask, current_app
from flask_mail import Mail, Message

from topsheet.config import Config


class Mailer(Protocol):
    def send(self, message: Message) -> None: ...


def init_mail(app: Flask, config: Config, mailer: Mailer | None) -> None:
    smtp_url = config.smtp_url
    app.config.update(
        MAIL_SERVER=smtp_url.host,
        MAIL_PORT=smtp_url.port,
        MAIL_USERNAME=smtp_url.username,
        MAIL_PASSWORD=smtp_url.password,
        MAIL_USE_TLS=smtp_url.drivername == "smtp+starttls",
        MAIL_USE_SSL=smtp_url.drivername == "smtps",
        MAIL_DEFAULT_SENDER=("Topsheet", config.mail_sender),
        # SMTP debugging would log the password and the message.
        MAIL_DEBUG=False,
    )
    smtp_mailer = Mail(app)
    app.extensions["mailer"] = mailer or smtp_mailer


def send_mail(recipient: str, subject: str, body: str) -> None:
    mailer: Mailer = current_app.extensions["mailer"]
    mailer.send(Message(subject, [recipient], body))
