"""Child processes on loopback that a test can kill and start again."""

import os
import shutil
import signal
import subprocess
import sys
import time
from functools import partial
from pathlib import Path

import httpx2
import psycopg
import redis

from dev.routing_engine import SERVE_SCRIPT_PATH
from tests.support.ports import find_free_port

WAIT_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.2
CONNECTION_ERRORS = (httpx2.TransportError, psycopg.OperationalError, redis.RedisError)
# `poetry -C server install` gives the script a relative shebang, so the interpreter is named.
LANDSIDE_COMMAND = [sys.executable, Path(sys.executable).with_name("landside")]


def wait_until(is_done, description):
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not is_done():
        assert time.monotonic() < deadline, f"timeout while waiting until {description}"
        time.sleep(POLL_INTERVAL_SECONDS)


def check_url(url):
    return httpx2.get(url, trust_env=False).is_success


class Process:
    """Inherits only PATH, so that no address or credential of the host reaches the child."""

    def __init__(self, log_path, command, *, check_ready=lambda: True, environment=None, user=None):
        self.log_path = log_path
        self.command = [str(argument) for argument in command]
        self.check_ready = check_ready
        self.environment = {"PATH": os.environ["PATH"], **(environment or {})}
        self.user = user
        self.child = None

    def spawn(self):
        with self.log_path.open("ab") as log:
            self.child = subprocess.Popen(
                self.command, stdout=log, stderr=log, env=self.environment, user=self.user, cwd="/"
            )

    def is_ready(self):
        assert self.is_running(), f"{self.command} exited:\n{self.log_path.read_text()[-3000:]}"
        try:
            return self.check_ready()
        except CONNECTION_ERRORS:
            return False

    def wait_until_ready(self):
        wait_until(self.is_ready, f"{self.log_path.stem} is ready")

    def start(self):
        self.spawn()
        self.wait_until_ready()

    def is_running(self):
        return self.child is not None and self.child.poll() is None

    def stop(self, signal_number=signal.SIGKILL):
        if self.is_running():
            self.child.send_signal(signal_number)
            self.child.wait(WAIT_TIMEOUT_SECONDS)


class PostgresProcess(Process):
    def __init__(self, log_directory, data_directory):
        port = find_free_port()
        self.url = f"postgresql://landside@127.0.0.1:{port}/postgres"
        binary_directory = Path(
            subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        )
        # PostgreSQL refuses to run as root.
        user = "nobody" if os.geteuid() == 0 else None
        if user:
            shutil.chown(data_directory, user)
        init_options = ["--username=landside", "--auth=trust", "--encoding=UTF8", "--locale=C"]
        subprocess.run(
            [binary_directory / "initdb", *init_options, "--no-sync", data_directory],
            user=user,
            cwd="/",
            stdout=subprocess.DEVNULL,
            check=True,
        )
        options = ["-D", data_directory, "-h", "127.0.0.1", "-p", port, "-k", ""]
        super().__init__(
            log_directory / "postgres.log",
            [binary_directory / "postgres", *options],
            check_ready=lambda: self.query("SELECT 1"),
            # Without a locale, the server exits at start on macOS.
            environment={"LC_ALL": "C"},
            user=user,
        )

    def stop(self, signal_number=signal.SIGQUIT):
        """SIGQUIT ends every backend with no checkpoint, so the next start is a crash recovery."""
        super().stop(signal_number)

    def query(self, statement, *parameters):
        with psycopg.connect(self.url) as connection:
            return connection.execute(statement, parameters).fetchall()


class RedisProcess(Process):
    """Saves nothing, so that each start is empty."""

    def __init__(self, log_directory):
        port = find_free_port()
        self.url = f"redis://127.0.0.1:{port}/0"
        options = ["--bind", "127.0.0.1", "--port", port, "--save", "", "--dir", log_directory]
        super().__init__(
            log_directory / "redis.log", ["redis-server", *options], check_ready=self.ping
        )

    def ping(self):
        with redis.Redis.from_url(self.url) as client:
            return client.ping()


class ValhallaProcess(Process):
    def __init__(self, log_directory):
        port = find_free_port()
        self.url = f"http://127.0.0.1:{port}"
        self.traffic_extract_path = log_directory / "traffic.tar"
        options = ["--port", port, "--traffic-extract", self.traffic_extract_path]
        super().__init__(
            log_directory / "valhalla.log",
            ["node", SERVE_SCRIPT_PATH, *options],
            check_ready=partial(check_url, f"{self.url}/status"),
        )


class ReplicaProcess(Process):
    def __init__(self, log_path, environment):
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        super().__init__(
            log_path,
            [*LANDSIDE_COMMAND, "api", "--port", self.port],
            check_ready=partial(check_url, f"{self.url}/health/ready"),
            environment=environment,
        )
