"""Runs a private Valhalla for tests and benchmarks."""

import os
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import NamedTuple

from dev.settings import PROJECT_ROOT

SERVE_SCRIPT_PATH = PROJECT_ROOT / "dev" / "routing" / "serve.js"
READY_PREFIX = "Valhalla is listening on "


class RoutingSettings(NamedTuple):
    routing_url: str
    traffic_extract_path: Path


@contextmanager
def run_routing_engine(osm_extract_path: Path | None = None) -> Iterator[RoutingSettings]:
    """Serve `osm_extract_path`, or else the development road network, on a free port."""
    environment = os.environ | {"OSM_EXTRACT": str(osm_extract_path or "")}
    with TemporaryDirectory() as directory:
        extract_path = Path(directory) / "traffic.tar"
        command = ["node", str(SERVE_SCRIPT_PATH), "--port=0", f"--traffic-extract={extract_path}"]
        with subprocess.Popen(command, env=environment, stdout=subprocess.PIPE, text=True) as node:
            try:
                ready_lines = (line for line in node.stdout or [] if line.startswith(READY_PREFIX))
                ready_line = next(ready_lines, None)
                if ready_line is None:
                    raise RuntimeError(f"{SERVE_SCRIPT_PATH} exited with code {node.wait()}")
                yield RoutingSettings(ready_line.removeprefix(READY_PREFIX).strip(), extract_path)
            finally:
                node.terminate()
