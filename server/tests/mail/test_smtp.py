import pytest

from landside.mail.sender import Mail, MailDeliveryError
from landside.mail.smtp import SmtpMailSender, SmtpSettings
from tests.support.smtp_server import REFUSED_RECIPIENT, SmtpServer

MAIL = Mail("o'driver+landside@example.com", "Café pick-up", "<b>Zoë</b> & {{ code }}\n.\nEnd")


@pytest.fixture
def smtp_server():
    server = SmtpServer()
    server.start()
    yield server
    server.stop()


def create_sender(smtp_server, smtp_security="none"):
    settings = SmtpSettings(
        smtp_host="127.0.0.1",
        smtp_port=smtp_server.port,
        smtp_security=smtp_security,
        mail_from="dispatch@example.com",
    )
    return SmtpMailSender(settings)


def test_server_receives_the_sender_recipient_and_subject(smtp_server):
    create_sender(smtp_server).send_mail(MAIL)

    [message] = smtp_server.messages
    assert (message["From"], message["To"], message["Subject"]) == (
        "Landside <dispatch@example.com>",
        MAIL.recipient,
        MAIL.subject,
    )


def test_body_arrives_unchanged_as_plain_text(smtp_server):
    create_sender(smtp_server).send_mail(MAIL)

    assert smtp_server.messages[0].get_body(["plain"]).get_content() == MAIL.body


def test_stopped_server_raises_a_delivery_error(smtp_server):
    smtp_server.stop()

    with pytest.raises(MailDeliveryError):
        create_sender(smtp_server).send_mail(MAIL)


def test_refusal_error_does_not_name_the_recipient(smtp_server):
    with pytest.raises(MailDeliveryError, match=r"^SMTPRecipientsRefused$"):
        create_sender(smtp_server).send_mail(Mail(REFUSED_RECIPIENT, "Subject", "Body"))


def test_starttls_refuses_a_server_without_encryption(smtp_server):
    with pytest.raises(MailDeliveryError, match="STARTTLS"):
        create_sender(smtp_server, "starttls").send_mail(MAIL)
