from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.support.ports import find_free_port

REFUSED_RECIPIENT = "refused@example.com"


class SmtpServer:
    """An aiosmtpd server on loopback that keeps its messages across a restart."""

    def __init__(self, **options):
        self.port = find_free_port()
        self.options = options
        self.messages = []
        self.controller = None

    def start(self):
        self.controller = Controller(
            self, hostname="127.0.0.1", port=self.port, ready_timeout=30, **self.options
        )
        self.controller.start()

    def stop(self):
        if self.controller:
            self.controller.stop()
            self.controller = None

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if address == REFUSED_RECIPIENT:
            return f"550 No mailbox for {address}"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"
