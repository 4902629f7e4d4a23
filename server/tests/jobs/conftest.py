"""A mock SMS gateway and a mail server on loopback, and a worker that is configured for them."""

import asyncio
import queue
import ssl
import threading
from dataclasses import dataclass
from email.message import Message
from http.server import BaseHTTPRequestHandler, HTTPServer

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox
from aiosmtpd.smtp import AuthResult

from dawakosh.jobs.settings import WorkerSettings
from dawakosh.jobs.tasks import create_worker_app
from tests.live_server import LOOPBACK_HOST


@dataclass
class GatewayRequest:
    headers: Message
    text: str


class GatewayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        text = self.rfile.read(int(self.headers["Content-Length"])).decode()
        self.server.requests.put(GatewayRequest(self.headers, text))
        status = self.server.get_status()
        if status is not None:
            self.send_response_only(status)
            self.end_headers()


class MockGateway(HTTPServer):
    """Answers with `get_status()`. A status of None drops the connection."""

    def __init__(self):
        super().__init__((LOOPBACK_HOST, 0), GatewayHandler)
        self.requests = queue.Queue()
        self.get_status = lambda: 202


@pytest.fixture
def gateway():
    with MockGateway() as server:
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def mailbox(tmp_path, monkeypatch, unused_tcp_port):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(LOOPBACK_HOST).configure_cert(tls_context)

    handler = Mailbox(tmp_path / "mail")
    controller = Controller(
        handler,
        LOOPBACK_HOST,
        unused_tcp_port,
        tls_context=tls_context,
        require_starttls=True,
        auth_required=True,
        authenticator=lambda *arguments: AuthResult(success=True),
    )
    controller.start()
    yield handler.mailbox
    controller.stop()


@pytest.fixture
def worker_app(database_url, clock, gateway, unused_tcp_port):
    settings = WorkerSettings(
        database_url=database_url,
        redis_url="memory://",
        kannel_url=f"http://{LOOPBACK_HOST}:{gateway.server_port}/cgi-bin/sendsms",
        kannel_username="dawakosh",
        kannel_password="gateway-password",
        sms_sender_id="DWKOSH",
        sms_template="{code} is your Dawakosh code.",
        sms_dlt_entity_id="1101",
        sms_dlt_template_id="1107",
        smtp_host=LOOPBACK_HOST,
        smtp_port=unused_tcp_port,
        smtp_username="dawakosh",
        smtp_password="mail-password",
        mail_sender="server@dawakosh.example",
        operator_email="operators@dawakosh.example",
    )
    worker_app = create_worker_app(settings, clock.get_time)
    worker_app.conf.worker_hijack_root_logger = False
    return worker_app


@pytest.fixture
def run_task(session, worker_app):
    """Run a task in another thread, where it can start an event loop of its own."""

    async def run_in_thread(task_name):
        await asyncio.to_thread(worker_app.tasks[task_name])

    return run_in_thread
