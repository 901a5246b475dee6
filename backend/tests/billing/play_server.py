"""A loopback mock of Google's token endpoint and the Play Developer API."""

import json
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qs

import jwt

PACKAGE_NAME = "app.roomwright"
PURCHASES_PATH = f"/androidpublisher/v3/applications/{PACKAGE_NAME}/purchases/"
ACCESS_TOKEN = "play-access-token"


class PlayServer(ThreadingHTTPServer):
    def __init__(self, public_key):
        super().__init__(("127.0.0.1", 0), PlayRequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.public_key = jwt.Key.load(public_key, "RS256")
        # Response bodies by path and query, relative to `PURCHASES_PATH`.
        self.resources = {}
        self.requested_paths = []
        self.acknowledged_paths = []
        self.failing_methods = set()


class PlayRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        path = self.path.removeprefix(PURCHASES_PATH)
        self.server.requested_paths.append(path)
        if status := self.get_failure_status():
            self.send_json(status, {})
        else:
            resources = self.server.resources
            self.send_json(200 if path in resources else 400, resources.get(path, {}))

    def do_POST(self):
        body = self.rfile.read(int(self.headers.get("Content-Length", 0))).decode()
        if self.path == "/token":
            self.send_access_token(parse_qs(body)["assertion"][0])
        elif status := self.get_failure_status():
            self.send_json(status, {})
        else:
            self.server.acknowledged_paths.append(self.path.removeprefix(PURCHASES_PATH))
            self.send_json(200, {})

    def send_access_token(self, assertion):
        audience = f"{self.server.url}/token"
        claims = jwt.decode(assertion, self.server.public_key, audience=audience)
        if claims["scope"] == "https://www.googleapis.com/auth/androidpublisher":
            token = {"access_token": ACCESS_TOKEN, "token_type": "Bearer", "expires_in": 3600}
            self.send_json(200, token)
        else:
            self.send_json(400, {"error": "invalid_scope"})

    def get_failure_status(self):
        if self.headers.get("Authorization") != f"Bearer {ACCESS_TOKEN}":
            return 401
        return 503 if self.command in self.server.failing_methods else None

    def send_json(self, status, body):
        content = json.dumps(body).encode()
        self.send_response(status)
        self.send_header("Content-Type", "application/json")
        self.send_header("Content-Length", str(len(content)))
        self.end_headers()
        self.wfile.write(content)

    def log_message(self, *arguments):
        """Keep the test output free of access logs."""
