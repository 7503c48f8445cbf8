import pytest
from pydantic import ValidationError

from sahra.__main__ import check_settings
from sahra.core.settings import Settings

REQUIRED_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://sahra:password@db.example.com/sahra",
    "SECRET_KEY": "k" * 32,
    "PUBLIC_URL": "https://sahra.example.com/",
    "SMTP_HOST": "smtp.example.com",
    "SMTP_FROM": "Sahra <hello@example.com>",
}


@pytest.fixture(autouse=True)
def production_environment(monkeypatch):
    for name, value in REQUIRED_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", REQUIRED_ENVIRONMENT)
def test_missing_setting_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


def test_short_secret_key_is_refused_without_being_printed(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "hunter2")

    with pytest.raises(ValidationError, match="at least 32 bytes") as raised:
        Settings()

    assert "hunter2" not in str(raised.value)


def test_defaults_encrypt_email_and_trust_no_proxy():
    settings = Settings()

    assert (settings.smtp_security, settings.trusted_proxies) == ("starttls", [])


def test_public_url_loses_its_trailing_slash():
    assert Settings().public_url == "https://sahra.example.com"


def test_support_email_defaults_to_the_sender_address():
    assert Settings().support_email == "hello@example.com"


def test_lists_are_comma_separated(monkeypatch):
    monkeypatch.setenv("TRUSTED_PROXIES", "10.0.0.0/8, 192.0.2.1")

    assert Settings().trusted_proxies == ["10.0.0.0/8", "192.0.2.1"]


def test_production_command_exits_naming_each_missing_setting(monkeypatch):
    monkeypatch.delenv("SECRET_KEY")
    monkeypatch.delenv("SMTP_HOST")

    with pytest.raises(SystemExit) as raised:
        check_settings()

    assert raised.value.code == "SECRET_KEY: Field required\nSMTP_HOST: Field required"
