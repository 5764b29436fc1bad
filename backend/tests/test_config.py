import pytest

from dev.config import DEFAULT_ENVIRONMENT
from topsheet.config import REQUIRED_VARIABLES, load_config


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_stops_the_server_by_name(name):
    with pytest.raises(SystemExit, match=name):
        load_config({**DEFAULT_ENVIRONMENT, name: ""})


def test_short_secret_key_stops_the_server():
    with pytest.raises(SystemExit, match="SECRET_KEY must have at least 32"):
        load_config({**DEFAULT_ENVIRONMENT, "SECRET_KEY": "secret"})


def test_unknown_smtp_scheme_stops_the_server():
    with pytest.raises(SystemExit, match="SMTP_URL must start with one of smtp://"):
        load_config({**DEFAULT_ENVIRONMENT, "SMTP_URL": "mail.example.com"})


@pytest.mark.parametrize(("scheme", "expected_port"), [("smtp+starttls", 587), ("smtps", 465)])
def test_smtp_port_follows_the_scheme(scheme, expected_port):
    config = load_config({**DEFAULT_ENVIRONMENT, "SMTP_URL": f"{scheme}://mail.example.com"})

    assert config.smtp_url.port == expected_port


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "localhost:5432"),
        ("SMTP_URL", "smtp://mail.example.com:port"),
        ("TRUSTED_PROXY_COUNT", "yes"),
        ("TRUSTED_PROXY_COUNT", "-1"),
    ],
)
def test_malformed_variable_stops_the_server_by_name(name, value):
    with pytest.raises(SystemExit, match=name):
        load_config({**DEFAULT_ENVIRONMENT, name: value})


def test_empty_optional_variables_take_their_defaults():
    config = load_config({**DEFAULT_ENVIRONMENT, "TRUSTED_PROXY_COUNT": "", "REDIS_NAMESPACE": ""})

    assert (config.trusted_proxy_count, config.redis_namespace) == (0, "topsheet")
