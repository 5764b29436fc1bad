"""Encrypted delivery, to an SMTP server on loopback."""

import ssl
from dataclasses import replace

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message as MessageHandler
from flask import Flask
from sqlalchemy import make_url

from dev.harness.process import find_free_port
from topsheet.mail import init_mail, send_mail


class Mailbox(MessageHandler):
    def __init__(self):
        super().__init__()
        self.subjects = []

    def handle_message(self, message):
        self.subjects.append(message["Subject"])


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture(params=["smtps", "smtp+starttls"])
def mailbox(request, config, certificate_authority):
    """Receives the mail of an application whose context is active."""
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(context)
    tls_option = "ssl_context" if request.param == "smtps" else "tls_context"
    server = Controller(Mailbox(), "127.0.0.1", find_free_port(), **{tls_option: context})
    server.start()
    app = Flask("mail")
    smtp_url = make_url(f"{request.param}://127.0.0.1:{server.port}")
    init_mail(app, replace(config, smtp_url=smtp_url), mailer=None)
    with app.app_context():
        yield server.handler
    server.stop()


def test_mail_reaches_a_server_with_a_trusted_certificate(
    mailbox, certificate_authority, monkeypatch
):
    with certificate_authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        send_mail("manager@example.com", "Code", "12345678")

    assert mailbox.subjects == ["Code"]


def test_server_with_an_untrusted_certificate_is_refused(mailbox):
    with pytest.raises(ssl.SSLCertVerificationError):
        send_mail("manager@example.com", "Code", "12345678")
