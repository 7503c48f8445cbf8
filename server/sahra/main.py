"""The production application: real senders, the system clock, settings from the environment."""

from sahra.app import create_app
from sahra.core.clock import SystemClock
from sahra.core.email import SmtpEmailSender
from sahra.core.logging import configure_logging
from sahra.core.settings import Settings
from sahra.notifications.push import OutboxPushSender

configure_logging()
settings = Settings()
app = create_app(settings, SmtpEmailSender(settings), OutboxPushSender(), SystemClock())
