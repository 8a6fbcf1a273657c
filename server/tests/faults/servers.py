"""Servers that run in the test's own process, and so keep their data across an outage."""

import random
import select
import socket
from contextlib import ExitStack, suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread

from moto.server import ThreadedMotoServer

from dev.card_gateway import FakeCardGateway, create_card_gateway_app
from tests.support.http_server import serve_app
from tests.support.ports import find_free_port


class S3Server:
    def __init__(self):
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        self.server = None

    def start(self):
        self.server = ThreadedMotoServer("127.0.0.1", self.port, verbose=False)
        self.server.start()

    def stop(self):
        self.server.stop()


class CardGatewayServer:
    def __init__(self):
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        self.gateway = FakeCardGateway()
        self.exit_stack = ExitStack()

    def start(self):
        self.exit_stack.enter_context(serve_app(create_card_gateway_app(self.gateway), self.port))

    def stop(self):
        self.exit_stack.close()


class RelayHandler(BaseRequestHandler):
    def handle(self):
        with suppress(OSError), self.server.connect_to_replica() as upstream:
            peers = {self.request: upstream, upstream: self.request}
            while True:
                for source in select.select(peers, [], [])[0]:
                    data = source.recv(65536)
                    if not data or self.server.should_drop():
                        return
                    peers[source].sendall(data)


class LoadBalancer(ThreadingTCPServer):
    """Relays each connection to a random replica that is listening."""

    daemon_threads = True
    request_queue_size = 128

    def __init__(self, replica_ports):
        super().__init__(("127.0.0.1", 0), RelayHandler)
        self.url = f"http://127.0.0.1:{self.server_address[1]}"
        self.replica_ports = replica_ports
        self.random = random.Random(1)
        # For each chunk in either direction, so that requests and responses are both lost.
        self.drop_probability = 0
        self.drop_count = 0

    def connect_to_replica(self):
        for port in self.random.sample(self.replica_ports, len(self.replica_ports)):
            with suppress(ConnectionRefusedError):
                return socket.create_connection(("127.0.0.1", port))
        raise ConnectionRefusedError(f"no replica listens on ports={self.replica_ports}")

    def should_drop(self):
        is_dropped = self.random.random() < self.drop_probability
        self.drop_count += is_dropped
        return is_dropped

    def start(self):
        Thread(target=self.serve_forever, daemon=True).start()

    def stop(self):
        self.shutdown()
        self.server_close()
