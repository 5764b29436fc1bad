import logging

from flask_mail import Message

logger = logging.getLogger(__name__)


class LoggingMailer:
    """Writes each mail to the worker's log instead of sending it."""

    def send(self, message: Message) -> None:
        logger.warning("Mail to %s: %s\n%s", message.recipients[0], message.subject, message.body)
