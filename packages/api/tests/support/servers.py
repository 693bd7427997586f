import socket
import threading
import time
from contextlib import contextmanager

import uvicorn

WAIT_TIMEOUT_SECONDS = 30


def wait_until(predicate):
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate is still false after {WAIT_TIMEOUT_SECONDS} seconds")
        time.sleep(0.01)


@contextmanager
def serve_app(app, **config):
    """Run `app` under uvicorn on an ephemeral loopback port, and yield its base URL."""
    server = uvicorn.Server(
        uvicorn.Config(app, log_config=None, timeout_graceful_shutdown=1, **config)
    )
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = threading.Thread(target=server.run, args=([listener],), daemon=True)
        thread.start()
        try:
            wait_until(lambda: server.started)
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            thread.join()


@contextmanager
def reserve_closed_port():
    """Yield a loopback port that refuses connections: it is bound but does not listen."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]
