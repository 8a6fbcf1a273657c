from pathlib import Path

from landside.mail.outbox import mail_adapter
from landside.mail.sender import Mail


class FakeMailSender:
    """Prints each mail, and appends it as a line of JSON to a file that tests read."""

    def __init__(self, path: Path) -> None:
        path.parent.mkdir(parents=True, exist_ok=True)
        path.touch()
        self.path = path

    def send_mail(self, mail: Mail) -> None:
        print(f"To: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.body}", flush=True)
        with self.path.open("ab") as file:
            file.write(mail_adapter.dump_json(mail) + b"\n")

    def list_sent_mail(self) -> list[Mail]:
        return [mail_adapter.validate_json(line) for line in self.path.read_bytes().splitlines()]
