import gc
import sys

import pytest

from landside.garbage_collection import HeapMonitor


@pytest.mark.parametrize(("block_count", "expected_count"), [(1250, 0), (1251, 1)])
def test_heap_is_collected_once_after_growing_by_a_quarter(
    monkeypatch, block_count, expected_count
):
    collections = []
    monkeypatch.setattr(gc, "collect", lambda: collections.append("full"))
    monkeypatch.setattr(sys, "getallocatedblocks", lambda: 1000)
    monitor = HeapMonitor()
    monkeypatch.setattr(sys, "getallocatedblocks", lambda: block_count)

    for _ in range(2):
        monitor.collect_if_grown()

    assert len(collections) == expected_count
