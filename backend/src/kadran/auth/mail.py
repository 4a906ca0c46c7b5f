"""The sign-in mail and its delivery over SMTP."""

import logging
import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import Protocol

from kadran.errors import ApiError
from kadran.records.fields import Language
from kadran.settings import SmtpSettings

logger = logging.getLogger(__name__)

SUBJECT_BY_LANGUAGE: dict[Language, str] = {
    "de": "{code} ist dein Kadran-Anmeldecode",
    "en": "{code} is your Kadran sign-in code",
    "tr": "Kadran giriş kodun: {code}",
}
BODY_BY_LANGUAGE: dict[Language, str] = {
    "de": "Gib diesen Code in Kadran ein, um dich anzumelden:\n\n{code}\n\nEr ist {minutes} Minuten gültig. "
    "Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.\n",
    "en": "Enter this code in Kadran to sign in:\n\n{code}\n\nIt is valid for {minutes} minutes. "
    "If you did not ask for it, you can ignore this email.\n",
    "tr": "Giriş yapmak için bu kodu Kadran’a gir:\n\n{code}\n\nKod {minutes} dakika geçerli. "
    "Bu kodu sen istemediysen bu e-postayı yok sayabilirsin.\n",
}


class MailUnavailableError(ApiError):
    status_code = 503
    code = "mail_unavailable"


class AddressRefusedError(ApiError):
    status_code = 400
    code = "address_refused"


class Mailer(Protocol):
    def send_message(self, message: EmailMessage) -> None:
        """Block until `message` is accepted for delivery."""


def build_code_message(email: str, language: Language, code: str, lifetime_min: int) -> EmailMessage:
    message = EmailMessage()
    message["To"] = email
    message["Subject"] = SUBJECT_BY_LANGUAGE[language].format(code=code)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(
        BODY_BY_LANGUAGE[language].format(code=code, minutes=lifetime_min), cte="quoted-printable"
    )
    message["Content-Language"] = language
    return message


@dataclass(frozen=True)
class SmtpMailer:
    settings: SmtpSettings

    def send_message(self, message: EmailMessage) -> None:
        sender = self.settings.sender
        message["From"] = formataddr((sender.name, sender.email))
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender.email.rpartition("@")[2])
        try:
            self._deliver_message(message)
        except OSError as error:  # Includes SMTPException, whose text can hold the recipient.
            logger.error("SMTP delivery through %s failed: %s", self.settings.host, type(error).__name__)
            if is_permanent_recipient_refusal(error):
                raise AddressRefusedError("The SMTP server refused the recipient.") from None
            raise MailUnavailableError("The SMTP server did not accept the message.") from None

    def _deliver_message(self, message: EmailMessage) -> None:
        settings = self.settings
        tls_context = ssl.create_default_context()
        with (
            smtplib.SMTP_SSL(settings.host, settings.port, timeout=settings.timeout_sec, context=tls_context)
            if settings.security == "tls"
            else smtplib.SMTP(settings.host, settings.port, timeout=settings.timeout_sec)
        ) as connection:
            if settings.security == "starttls":
                connection.starttls(context=tls_context)
            if settings.username and settings.password:
                connection.login(settings.username, settings.password.get_secret_value())
            connection.send_message(message)


def is_permanent_recipient_refusal(error: OSError) -> bool:
    return isinstance(error, smtplib.SMTPRecipientsRefused) and all(
        reply_code >= 500 for reply_code, _ in error.recipients.values()
    )
