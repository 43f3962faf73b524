"""A TCP proxy in front of the test database, which a test stops to simulate a restart."""

import socket
import socketserver
from contextlib import suppress
from threading import Thread

import psycopg
from sqlalchemy import make_url

from tests.support.network import LOOPBACK, find_free_port


class ProxyServer(socketserver.ThreadingTCPServer):
    allow_reuse_address = True
    daemon_threads = True
    request_queue_size = 64


def forward_bytes(source, destination):
    with suppress(OSError):
        while data := source.recv(65536):
            destination.sendall(data)
    shut_down_socket(destination)


def shut_down_socket(connection):
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)


class DatabaseProxy:
    def __init__(self, database_url):
        with psycopg.connect(database_url) as connection:
            self._upstream_address = (connection.info.host, connection.info.port)
        self._port = find_free_port()
        self._client_sockets = []
        url = make_url(database_url).set(host=LOOPBACK, port=self._port, query={})
        self.url = url.render_as_string(hide_password=False)

    def start(self):
        self._server = ProxyServer((LOOPBACK, self._port), self._relay_connection)
        Thread(target=self._server.serve_forever, args=(0.05,), daemon=True).start()

    def stop(self):
        """Refuse new connections and drop the open ones."""
        self._server.shutdown()
        self._server.server_close()
        while self._client_sockets:
            shut_down_socket(self._client_sockets.pop())

    def _relay_connection(self, client_socket, *_):
        self._client_sockets.append(client_socket)
        client_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        with self._connect_upstream() as upstream:
            Thread(target=forward_bytes, args=(upstream, client_socket), daemon=True).start()
            forward_bytes(client_socket, upstream)

    def _connect_upstream(self):
        host, port = self._upstream_address
        if not host.startswith("/"):
            return socket.create_connection((host, port))
        upstream = socket.socket(socket.AF_UNIX)
        upstream.connect(f"{host}/.s.PGSQL.{port}")
        return upstream
