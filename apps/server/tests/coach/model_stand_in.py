"""A loopback server that answers `POST /v1/chat/completions` like an OpenAI-compatible model."""

import json
import threading
from contextlib import suppress
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


class ModelStandIn(ThreadingHTTPServer):
    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), ChatCompletionHandler)
        self.base_url = f"http://127.0.0.1:{self.server_port}/v1"
        self.request_bodies = []
        self.status = HTTPStatus.OK
        self.text_by_game_name = {}
        self.raw_body = None
        # While this is cleared, every request hangs.
        self.is_responding = threading.Event()
        self.is_responding.set()

    def build_response_body(self, request_body) -> bytes:
        game_name = json.loads(request_body["messages"][-1]["content"])["gameName"]
        text = self.text_by_game_name.get(game_name, "A calm place to build.")
        choice = {"index": 0, "message": {"role": "assistant", "content": text}}
        return self.raw_body or json.dumps({"choices": [choice]}).encode()


class ChatCompletionHandler(BaseHTTPRequestHandler):
    server: ModelStandIn

    def do_POST(self) -> None:
        if self.path != "/v1/chat/completions":
            self.send_error(HTTPStatus.NOT_FOUND)
            return
        request_body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.request_bodies.append(request_body)
        self.server.is_responding.wait()
        # After a hang, the client has closed the connection.
        with suppress(ConnectionError):
            self.send_response(self.server.status)
            self.end_headers()
            self.wfile.write(self.server.build_response_body(request_body))
