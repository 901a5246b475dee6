"""Servers on free loopback ports that a test or a benchmark starts, breaks and stops."""

import os
import shutil
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from pathlib import Path
from typing import Any, Self

from redis import Redis

from roomwright.database import create_database_engine
from roomwright.health import is_database_reachable, is_redis_reachable

WAIT_TIMEOUT_SECONDS = 180
POLL_INTERVAL_SECONDS = 0.02
# PostgreSQL refuses to run as root.
UNPRIVILEGED_USER = "nobody"


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition} stayed false for {WAIT_TIMEOUT_SECONDS} s.")
        time.sleep(POLL_INTERVAL_SECONDS)


class ServerProcess:
    """A process group that can be started again after it was killed."""

    kill_signal = signal.SIGKILL

    def __init__(
        self, command: Sequence[str], variables: Mapping[str, str] | None = None, **options: Any
    ) -> None:
        self._command = command
        self._options = {"env": {**os.environ, **(variables or {})}, **options}

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_: object) -> None:
        self.kill()

    def start(self) -> None:
        """Return once the server is ready."""
        self.process = subprocess.Popen(self._command, process_group=0, **self._options)
        try:
            wait_until(lambda: self.process.poll() is not None or self.is_ready())
        except BaseException:
            self.kill()
            raise
        if self.process.returncode is not None:
            raise subprocess.CalledProcessError(self.process.returncode, self._command)

    def is_ready(self) -> bool:
        return True

    def send_signal(self, signal_number: int) -> None:
        if self.process.returncode is None:
            with suppress(ProcessLookupError):
                os.killpg(self.process.pid, signal_number)

    def kill(self) -> None:
        """End the server as a crash would."""
        self.send_signal(self.kill_signal)
        self.process.communicate()


class RedisServer(ServerProcess):
    """Keeps nothing across a restart."""

    def __init__(self, directory: Path, **options: Any) -> None:
        port = find_free_port()
        self.url = f"redis://127.0.0.1:{port}/0"
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
        super().__init__(command, cwd=directory, stdout=subprocess.DEVNULL, **options)

    def is_ready(self) -> bool:
        with Redis.from_url(self.url, retry=None) as redis:
            return is_redis_reachable(redis)


class PostgresServer(ServerProcess):
    """A new cluster with default settings in the empty `directory`, which it takes over."""

    # Skips the shutdown checkpoint, so that the next start has to recover from the log.
    kill_signal = signal.SIGQUIT

    def __init__(self, directory: Path, **options: Any) -> None:
        port = find_free_port()
        self.url = f"postgresql://postgres@127.0.0.1:{port}/postgres"
        options |= {"cwd": directory, "stdout": subprocess.DEVNULL}
        if os.geteuid() == 0:
            shutil.chown(directory, UNPRIVILEGED_USER)
            options["user"] = UNPRIVILEGED_USER
        programs = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        cluster_options = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-sync"]
        subprocess.check_call([f"{programs}/initdb", *cluster_options, str(directory)], **options)
        # An empty -k disables the Unix socket.
        address_options = ["-h", "127.0.0.1", "-p", str(port), "-k", ""]
        super().__init__(
            [f"{programs}/postgres", "-D", str(directory), *address_options], **options
        )

    def is_ready(self) -> bool:
        engine = create_database_engine(self.url)
        try:
            return is_database_reachable(engine)
        finally:
            engine.dispose()
