"""The development inbox: what the in-memory EmailSender has received."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from dev.senders import InMemoryEmailSender
from sahra.core.email import Email
from sahra.core.templates import environment

INBOX_TEMPLATE = """
{% extends "page.html" %}
{% block title %}Development inbox{% endblock %}
{% block head %}<meta http-equiv="refresh" content="5">{% endblock %}
{% block content %}
<h1>Development inbox</h1>
{% for email in emails | reverse %}
<h2>{{ email.subject }}</h2>
<p class="muted" style="white-space: pre-line">To {{ email.to }}\n\n{{ email.text }}</p>
{% else %}
<p class="muted">No emails yet. Ask for a sign-in code in the app, and it appears here.</p>
{% endfor %}
{% endblock %}
"""


def create_email_router(email_sender: InMemoryEmailSender) -> APIRouter:
    router = APIRouter(prefix="/dev")
    inbox_template = environment.from_string(INBOX_TEMPLATE)

    @router.get("/emails")
    async def render_inbox() -> HTMLResponse:
        return HTMLResponse(inbox_template.render(emails=email_sender.emails))

    @router.get("/emails.json")
    async def list_emails(to: str = "") -> dict[str, list[Email]]:
        address = to.strip().lower()
        return {"items": [email for email in email_sender.emails if address in ("", email.to)]}

    return router
