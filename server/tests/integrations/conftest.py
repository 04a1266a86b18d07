import json
import socket
import threading
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import pytest


@dataclass
class RecordedRequest:
    path: str
    headers: object
    json: object


class StubRequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        self.server.requests.append(RecordedRequest(self.path, self.headers, json.loads(body or "null")))
        if self.server.is_hanging:
            self.server.shutdown_event.wait()
            return
        self.send_response(self.server.response_status)
        for name, value in self.server.response_headers.items():
            self.send_header(name, value)
        self.send_header("Content-Length", str(len(self.server.response_body)))
        self.end_headers()
        self.wfile.write(self.server.response_body)

    def do_GET(self):
        self.do_POST()


class StubHttpServer(ThreadingHTTPServer):
    """Records each request and answers with the response last given to set_response."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), StubRequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.requests = []
        self.is_hanging = False
        self.shutdown_event = threading.Event()
        self.set_response({})

    def set_response(self, body, *, status=200, headers=None):
        self.response_body = body if isinstance(body, bytes) else json.dumps(body).encode()
        self.response_status = status
        self.response_headers = headers or {}


@pytest.fixture
def http_server():
    with StubHttpServer() as server:
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown_event.set()
        server.shutdown()


@pytest.fixture
def refusing_port():
    """A port that this test holds without listening, so that connections to it are refused."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]
