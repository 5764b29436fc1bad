"""A PostgreSQL and a Redis server that the fault tests own, and so may stop."""

import os
import shutil
import subprocess
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.harness.process import ServerProcess

# PostgreSQL refuses to run as root.
POSTGRES_USER = "nobody" if os.geteuid() == 0 else None


def find_postgres_directory():
    if initdb_path := shutil.which("initdb"):
        return Path(initdb_path).resolve().parent
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())


@contextmanager
def run_postgres(port, log_path):
    program_directory = find_postgres_directory()
    with TemporaryDirectory(prefix="topsheet-postgres-") as data_directory:
        if POSTGRES_USER:
            shutil.chown(data_directory, POSTGRES_USER)
        options = {"user": POSTGRES_USER, "cwd": data_directory, "env": {"LC_ALL": "C"}}
        initdb_flags = ["--username=topsheet", "--auth=trust", "--encoding=UTF8", "--no-sync"]
        subprocess.run(
            [program_directory / "initdb", *initdb_flags, data_directory], check=True, **options
        )
        command = [
            program_directory / "postgres",
            *("-D", data_directory, "-p", str(port)),
            "--listen_addresses=127.0.0.1",
            "--unix_socket_directories=",
            # The tests end the server process and not the machine, so the page cache survives.
            "--fsync=off",
        ]
        with ServerProcess(command, log_path, "ready to accept connections", **options) as server:
            yield server


def run_redis(port, log_path):
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    return ServerProcess(command, log_path, "Ready to accept connections", cwd=log_path.parent)
