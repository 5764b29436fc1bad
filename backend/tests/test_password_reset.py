import email as email_parser
import logging
from dataclasses import replace
from datetime import timedelta
from email import policy

import pytest
from aiosmtpd.controller import Controller
from flask import Flask
from kombu.exceptions import OperationalError as BrokerError

from dev.harness.process import find_free_port
from tests.support.client import Client, get_error
from tests.support.concurrency import run_concurrently
from tests.support.database import load_rows, record_queries
from tests.support.hostel import PASSWORD, generate_email
from topsheet.mail import init_mail
from topsheet.models import PasswordResetCode
from topsheet.services import password_reset
from topsheet.tasks.password_reset import send_password_reset_code

NEW_PASSWORD = "a new password"
REFUSAL = (422, "invalid_reset_code")


@pytest.fixture
def email(manager):
    return manager.session["user"]["email"]


@pytest.fixture
def code(email, mailer):
    send_password_reset_code(email)
    return mailer.get_last_code()


@pytest.fixture
def smtp_inbox(app, config, monkeypatch):
    """The messages that a real SMTP server on loopback receives from the app."""
    messages = []

    class Handler:
        async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
            messages.append(email_parser.message_from_bytes(envelope.content, policy=policy.SMTP))
            return "250 OK"

    port = find_free_port()
    mail_app = Flask(__name__)
    smtp_url = config.smtp_url.set(drivername="smtp", host="127.0.0.1", port=port)
    init_mail(mail_app, replace(config, smtp_url=smtp_url), mailer=None)
    monkeypatch.setattr(app, "extensions", app.extensions | mail_app.extensions)
    server = Controller(Handler(), hostname="127.0.0.1", port=port)
    server.start()
    yield messages
    server.stop()


def request_code(app, email):
    return Client(app).request("POST", "/auth/password-reset", {"email": email})


def confirm_code(app, email, code):
    body = {"email": email, "code": code, "newPassword": NEW_PASSWORD}
    return Client(app).request("POST", "/auth/password-reset/confirm", body)


def sign_in(app, email, password):
    return Client(app).request(
        "POST", "/auth/manager/login", {"email": email, "password": password}
    )


def test_request_enqueues_the_mail_task(app, email, monkeypatch):
    calls = []
    monkeypatch.setattr(password_reset, "enqueue_task", calls.append)

    request_code(app, f" {email.upper()} ")

    assert [(call.name, call.arguments) for call in calls] == [
        (send_password_reset_code.name, (email,))
    ]


def test_request_does_not_look_the_address_up(app, email):
    with record_queries(app) as statements:
        responses = [request_code(app, address) for address in (email, generate_email())]

    assert [(response.status_code, response.data) for response in responses] == [(204, b"")] * 2
    assert statements == []


@pytest.mark.parametrize("is_known", [True, False])
def test_fourth_request_for_one_address_is_refused(app, email, is_known):
    address = email if is_known else generate_email()

    spellings = [address, address.upper(), f" {address}", address.title()]
    statuses = [request_code(app, spelling).status_code for spelling in spellings]

    assert statuses == [204, 204, 204, 429]


def test_request_reports_an_unavailable_queue(app, email, monkeypatch):
    def refuse_task(_call):
        raise BrokerError

    monkeypatch.setattr(password_reset, "enqueue_task", refuse_task)

    assert get_error(request_code(app, email)) == (503, "service_unavailable")


def test_unknown_address_gets_no_mail(mailer):
    send_password_reset_code(generate_email())

    assert mailer.messages == []


def test_deactivated_manager_gets_no_mail(hostel, manager, email, mailer):
    hostel.create_manager().patch(f"/users/{manager.id}", {"active": False})

    send_password_reset_code(email)

    assert mailer.messages == []


def test_mail_arrives_by_smtp_in_the_managers_language(manager, email, smtp_inbox):
    manager.patch("/me", {"language": "es"})

    send_password_reset_code(email)

    [message] = smtp_inbox
    assert (message["To"], message["Subject"]) == (email, "Tu código de Topsheet")
    assert "contraseña nueva" in message.get_content()


def test_code_replaces_the_password(app, email, code):
    confirm_code(app, email, code)

    assert sign_in(app, email, NEW_PASSWORD).status_code == 200
    assert sign_in(app, email, PASSWORD).status_code == 401


def test_code_may_be_typed_in_groups(app, email, code):
    assert confirm_code(app, email, f"{code[:4]} {code[4:]}").status_code == 200


def test_code_signs_the_manager_in(app, manager, email, code):
    session = confirm_code(app, email, code).json

    assert Client(app, session).get("/me")["user"]["id"] == manager.id


def test_code_ends_the_earlier_sessions(app, manager, email, code):
    confirm_code(app, email, code)

    assert manager.get_error("GET", "/me") == (401, "session_ended")


def test_code_works_once_even_in_parallel(app, email, code):
    statuses = run_concurrently(*[lambda: confirm_code(app, email, code).status_code] * 3)

    assert sorted(statuses) == [200, 422, 422]


def test_code_expires_after_15_minutes(app, email, code, clock):
    clock.shift(timedelta(minutes=15))

    assert get_error(confirm_code(app, email, code)) == REFUSAL


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(app, email, code, wrong_count, expected_status):
    run_concurrently(*[lambda: confirm_code(app, email, "wrong")] * wrong_count)

    assert confirm_code(app, email, code).status_code == expected_status


def test_new_code_replaces_the_earlier_one(app, email, code):
    send_password_reset_code(email)

    assert get_error(confirm_code(app, email, code)) == REFUSAL


def test_code_opens_no_other_account(app, other_hostel, code):
    other_email = other_hostel.manager.session["user"]["email"]
    send_password_reset_code(other_email)

    assert get_error(confirm_code(app, other_email, code)) == REFUSAL


def test_code_of_a_manager_deactivated_since_is_refused(app, hostel, manager, email, code):
    hostel.create_manager().patch(f"/users/{manager.id}", {"active": False})

    assert get_error(confirm_code(app, email, code)) == REFUSAL


@pytest.mark.usefixtures("code")
def test_unknown_address_is_refused_like_a_wrong_code(app, email):
    unknown_response = confirm_code(app, generate_email(), "wrong")

    assert unknown_response.json == confirm_code(app, email, "wrong").json


def test_code_is_neither_stored_nor_logged(app, manager, email, mailer, caplog):
    with caplog.at_level(logging.DEBUG):
        send_password_reset_code(email)

    [row] = load_rows(app, PasswordResetCode, user_id=manager.id)
    assert mailer.get_last_code() not in f"{vars(row)} {caplog.text}"
