import socket
from contextlib import suppress
from select import select
from socketserver import BaseRequestHandler, ThreadingTCPServer
from urllib.parse import urlsplit

POLL_INTERVAL_SECONDS = 0.02
DEFAULT_REDIS_PORT = 6379


class RedisProxy(ThreadingTCPServer):
    """Forwards to Redis, and drops every connection while `is_available` is False."""

    daemon_threads = True

    def __init__(self, redis_url):
        super().__init__(("127.0.0.1", 0), ForwardingHandler)
        parts = urlsplit(redis_url)
        credentials, separator, _ = parts.netloc.rpartition("@")
        address = f"{credentials}{separator}127.0.0.1:{self.server_address[1]}"
        self.url = parts._replace(netloc=address).geturl()
        self.redis_address = (parts.hostname, parts.port or DEFAULT_REDIS_PORT)
        self.is_available = True


class ForwardingHandler(BaseRequestHandler):
    def handle(self):
        with socket.create_connection(self.server.redis_address) as redis, suppress(OSError):
            destination_by_source = {self.request: redis, redis: self.request}
            while self.server.is_available:
                for source in select(list(destination_by_source), [], [], POLL_INTERVAL_SECONDS)[0]:
                    data = source.recv(65536)
                    if not data or not self.server.is_available:
                        return
                    destination_by_source[source].sendall(data)
