import pytest

from dev.processes import LocalSmtpServer
from sahra.core.email import (
    EmailRecipientRefusedError,
    EmailUnavailableError,
    SmtpEmailSender,
    build_email,
)

EMAIL = build_email(
    to="nadia@example.com",
    subject="سهرة tonight",
    heading="Your code",
    paragraphs=["Tamr & Tonic"],
    code="482917",
)


@pytest.fixture
def create_sender(settings, smtp_server):
    def create(smtp_security="none"):
        overrides = {
            "smtp_host": "127.0.0.1",
            "smtp_port": smtp_server.port,
            "smtp_security": smtp_security,
        }
        return SmtpEmailSender(settings.model_copy(update=overrides))

    return create


async def test_email_arrives_as_text_and_html(create_sender, smtp_server):
    await create_sender().send(EMAIL)

    [message] = smtp_server.messages
    assert (message["To"], message["Subject"]) == ("nadia@example.com", "سهرة tonight")
    assert "Tamr & Tonic" in message.get_body("plain").get_content()
    assert "Tamr &amp; Tonic" in message.get_body("html").get_content()


@pytest.mark.parametrize("subject", ["Hi\r\nX-Injected: 1", "Hi =?utf-8?q?x=0AX-Injected:_1?="])
async def test_subject_cannot_add_a_header(create_sender, smtp_server, subject):
    email = build_email(to="nadia@example.com", subject=subject, heading="Hi", paragraphs=[])

    await create_sender().send(email)

    assert "X-Injected" not in smtp_server.messages[0]


async def test_starttls_never_falls_back_to_plaintext(create_sender, smtp_server):
    with pytest.raises(EmailUnavailableError):
        await create_sender("starttls").send(EMAIL)

    assert smtp_server.messages == []


async def test_stopped_server_raises_email_unavailable(create_sender, smtp_server):
    smtp_server.stop()

    with pytest.raises(EmailUnavailableError):
        await create_sender().send(EMAIL)


@pytest.mark.parametrize(
    ("reply", "expected_class"),
    [("550 No such user", EmailRecipientRefusedError), ("451 Try later", EmailUnavailableError)],
)
async def test_only_a_permanent_reply_blames_the_address(
    create_sender, monkeypatch, reply, expected_class
):
    async def refuse_recipient(_self, _server, _session, _envelope, _address, _options):
        return reply

    monkeypatch.setattr(LocalSmtpServer, "handle_RCPT", refuse_recipient, raising=False)

    with pytest.raises(EmailUnavailableError) as raised:
        await create_sender().send(EMAIL)

    assert raised.type is expected_class
