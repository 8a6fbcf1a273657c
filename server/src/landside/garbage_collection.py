"""Schedules Python's cycle collector for a process that holds thousands of sockets.

A full collection pauses such a process for about half a second. With the default thresholds that
happens often, and with higher ones almost never, although only a full collection frees a closed
socket. So the thresholds are high, and a full collection follows each growth of the heap.
"""

import gc
import sys
import time
from threading import Thread

GC_THRESHOLDS = (50_000, 20, 100)
MAX_HEAP_GROWTH = 1.25
CHECK_INTERVAL_SECONDS = 1


class HeapMonitor:
    def __init__(self) -> None:
        self.live_block_count = sys.getallocatedblocks()

    def collect_if_grown(self) -> None:
        if sys.getallocatedblocks() > self.live_block_count * MAX_HEAP_GROWTH:
            gc.collect()
            self.live_block_count = sys.getallocatedblocks()

    def run(self) -> None:
        while True:
            time.sleep(CHECK_INTERVAL_SECONDS)
            self.collect_if_grown()


def tune_garbage_collector() -> None:
    gc.collect()
    # Modules and routes live as long as the process, so no collection needs to visit them.
    gc.freeze()
    gc.set_threshold(*GC_THRESHOLDS)
    Thread(target=HeapMonitor().run, name="heap-monitor", daemon=True).start()
