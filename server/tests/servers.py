"""SMTP and Redis servers that belong to one test, which may stop and restart them."""

import email
import email.policy
import socket
import subprocess

from aiosmtpd.controller import Controller
from redis import Redis
from redis.backoff import ConstantBackoff
from redis.retry import Retry

HOST = "127.0.0.1"


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


class SmtpServer:
    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        # An SMTP reply, such as "550 No such user", by address.
        self.refusals = {}
        self.controller = None

    def start(self):
        self.controller = Controller(self, hostname=HOST, port=self.port, server_hostname="smtp.test")
        self.controller.start()

    def stop(self):
        if self.controller:
            self.controller.stop()
            self.controller = None

    def get_subjects(self):
        return [message["Subject"] for message in self.messages]

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address in self.refusals:
            return self.refusals[address]
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"


class RedisServer:
    def __init__(self):
        self.port = find_free_port()
        self.url = f"redis://{HOST}:{self.port}"
        self.client = Redis(HOST, self.port, retry=Retry(ConstantBackoff(0.02), 500))
        self.process = None

    def start(self):
        command = ["redis-server", "--bind", HOST, "--port", str(self.port), "--save", ""]
        self.process = subprocess.Popen(command, stdout=subprocess.DEVNULL)
        self.client.ping()

    def stop(self):
        self.client.close()
        self.process.kill()
        self.process.wait()
