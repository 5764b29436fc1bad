"""Outgoing mail. Only tasks send it, because an SMTP server can be slow."""

import smtplib
import ssl
from typing import Protocol

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from topsheet.config import Config

SMTP_TIMEOUT_SECONDS = 10


class Mailer(Protocol):
    def send(self, message: Message) -> None: ...


class VerifiedConnection(Connection):
    """Flask-Mail's own connection accepts any certificate and has no timeout."""

    def configure_host(self) -> smtplib.SMTP:
        settings = self.mail
        context = ssl.create_default_context()
        address = (settings.server, settings.port)
        host = (
            smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=context)
            if settings.use_ssl
            else smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        )
        if settings.use_tls:
            host.starttls(context=context)
        if settings.username and settings.password:
            host.login(settings.username, settings.password)
        return host


class SmtpMailer(Mail):
    def connect(self) -> Connection:
        return VerifiedConnection(self)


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
    )
    smtp_mailer = SmtpMailer(app)
    app.extensions["mailer"] = mailer or smtp_mailer


def send_mail(recipient: str, subject: str, body: str) -> None:
    mailer: Mailer = current_app.extensions["mailer"]
    mailer.send(Message(subject, [recipient], body))
