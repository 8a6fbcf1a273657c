import socket
from contextlib import contextmanager
from threading import Thread

import uvicorn


@contextmanager
def serve_app(app, port=0):
    """Serve an ASGI `app` on a loopback `port`, by default a free one, and yield its URL."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, ws="none", lifespan="off"))
    # The socket is listening already, so an early request waits in its backlog.
    with socket.create_server(("127.0.0.1", port)) as listener:
        thread = Thread(target=server.run, args=([listener],))
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        thread.start()
        try:
            yield url
        finally:
            server.should_exit = True
            thread.join()
