from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest


class PartnerRequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"]))
        self.server.requests.append((self.headers, body))
        if self.server.status_code is not None:
            self.send_response(self.server.status_code)
            self.send_header("Location", self.path)
            self.end_headers()

    def log_message(self, *args):
        """Keep the request log out of the test output."""


@pytest.fixture(autouse=True)
def partner(settings):
    """A loopback partner that answers with `status_code`; None closes the connection instead."""
    with HTTPServer(("127.0.0.1", 0), PartnerRequestHandler) as server:
        server.status_code = 201
        server.requests = []
        settings.FINANCE_PARTNER_URL = f"http://127.0.0.1:{server.server_port}/applications"
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()
