from contextlib import ExitStack

import pytest

from tests.faults.cluster import Cluster


@pytest.fixture(scope="session")
def cluster(tmp_path_factory):
    """Each process logs to a file in pytest's temporary directory, under `cluster0`."""
    with ExitStack() as exit_stack:
        yield Cluster(tmp_path_factory.mktemp("cluster"), exit_stack)
