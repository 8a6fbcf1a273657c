import json
import socket
from threading import Thread

import pytest
import uvicorn
import websocket

from landside.main import create_app
from landside.serving import create_server_config

TIMEOUT_SECONDS = 10
# Packet prefixes of the Engine.IO 4 and Socket.IO 5 protocols.
CONNECT, DISCONNECT, EVENT, ACK, CONNECT_ERROR = "40", "41", "42", "43", "44"


class SocketClient:
    """A synchronous client, so that a test reads the server's packets in order."""

    def __init__(self, port, auth):
        url = f"ws://127.0.0.1:{port}/socket.io/?EIO=4&transport=websocket"
        self.websocket = websocket.create_connection(url, timeout=TIMEOUT_SECONDS)
        self.websocket.recv()
        self.events = []
        self.websocket.send(CONNECT + json.dumps(auth))
        packet = self.receive_packet(CONNECT, CONNECT_ERROR)
        is_refused = packet.startswith(CONNECT_ERROR)
        self.refusal_code = json.loads(packet[2:])["data"]["code"] if is_refused else None

    def receive_packet(self, *prefixes):
        while True:
            packet = self.websocket.recv()
            if packet.startswith(EVENT):
                self.events.append(json.loads(packet[2:]))
            if packet.startswith(prefixes):
                return packet

    def receive_event(self):
        if not self.events:
            self.receive_packet(EVENT)
        return self.events.pop(0)

    def wait_for_disconnect(self):
        self.receive_packet(DISCONNECT)

    def emit(self, *arguments):
        self.websocket.send(EVENT + json.dumps(arguments))

    def call(self, *arguments):
        self.websocket.send(f"{EVENT}1{json.dumps(arguments)}")
        return json.loads(self.receive_packet(ACK)[3:])[0]


@pytest.fixture
def replica_port(context):
    """A second API replica, beside the one that the `client` fixture calls."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
        config = create_server_config(create_app(context), host="127.0.0.1", port=port)
        server = uvicorn.Server(config)
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        yield port
        server.should_exit = True
        thread.join()


@pytest.fixture
def connect(replica_port):
    clients = []

    def connect_client(token):
        clients.append(SocketClient(replica_port, {"token": token}))
        return clients[-1]

    yield connect_client
    for client in clients:
        client.websocket.close()
        # close() leaves the descriptor open when the server has closed first.
        client.websocket.shutdown()
