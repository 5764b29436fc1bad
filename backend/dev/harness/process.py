import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path
from typing import Any

import psutil

POLL_INTERVAL_SECONDS = 0.05


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


def wait_until(condition: Callable[[], object], timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition} was still false after {timeout_seconds} s.")
        time.sleep(POLL_INTERVAL_SECONDS)


class ServerProcess:
    """A server that runs inside a `with` block. It is ready once it logs `ready_message`."""

    def __init__(
        self, command: Sequence[str], log_path: Path, ready_message: str, **popen_options: Any
    ) -> None:
        self._command = command
        self._log_path = log_path
        self._ready_message = ready_message
        self._popen_options = popen_options

    def __enter__(self) -> "ServerProcess":
        self.start()
        return self

    def __exit__(self, *_: object) -> None:
        self.stop()

    def start(self) -> None:
        with self._log_path.open("a") as log_file:
            log_offset = len(self.read_log())
            self._process = subprocess.Popen(
                self._command,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                process_group=0,
                **self._popen_options,
            )

        def is_ready() -> bool:
            log = self.read_log()[log_offset:]
            if self._process.poll() is not None:
                raise RuntimeError(f"{self._command} exited during start-up:\n{log}")
            return self._ready_message in log

        try:
            wait_until(is_ready)
        except BaseException:
            self.stop()
            raise

    def stop(self) -> None:
        """End the server at once, with no orderly shutdown."""
        self._process.send_signal(signal.SIGQUIT)
        try:
            self._process.wait(timeout=5)
        except subprocess.TimeoutExpired:
            os.killpg(self._process.pid, signal.SIGKILL)
            self._process.wait()

    def read_log(self) -> str:
        return self._log_path.read_text()

    def list_workers(self) -> list[psutil.Process]:
        return psutil.Process(self._process.pid).children()

    @contextmanager
    def keep_stopped(self) -> Iterator[None]:
        self.stop()
        try:
            yield
        finally:
            self.start()

    @contextmanager
    def keep_frozen(self) -> Iterator[None]:
        """Suspend the server, so that its connections stay open and get no answer."""
        self._process.send_signal(signal.SIGSTOP)
        try:
            yield
        finally:
            self._process.send_signal(signal.SIGCONT)
