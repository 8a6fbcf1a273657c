"""Writes Valhalla's traffic extract. Its layout is defined in Valhalla's baldr/traffictile.h."""

import mmap
import struct
import tarfile
from collections import defaultdict
from collections.abc import Mapping
from pathlib import Path
from typing import NamedTuple

from landside.routing.congestion import calculate_congestion

# Each entry of the archive's first member holds a tile's offset, id and size.
INDEX_ENTRY = struct.Struct("<QLL")
TILE_HEADER_SIZE = 32
SPEED_RECORD = struct.Struct("<Q")
TILE_ID_BIT_COUNT = 25
SPEED_UNIT_KPH = 2
UNKNOWN_SPEED = 127
END_OF_EDGE = 255


class LiveSpeed(NamedTuple):
    """A `speed_kph` of 0 closes the edge."""

    speed_kph: float
    free_flow_kph: float


def encode_record(live_speed: LiveSpeed) -> int:
    """Return a record whose first of three subsegments covers the whole edge."""
    speed_kph = min(live_speed)
    speed = round(speed_kph / SPEED_UNIT_KPH)
    congestion = calculate_congestion(speed_kph / live_speed.free_flow_kph)
    subsegment_speeds = speed << 7 | UNKNOWN_SPEED << 14 | UNKNOWN_SPEED << 21
    return speed | subsegment_speeds | END_OF_EDGE << 28 | congestion << 44


def replace_live_speeds(extract_path: Path, speeds_by_edge_id: Mapping[int, LiveSpeed]) -> None:
    """Write these speeds and clear all others. Valhalla maps the file, so they apply at once."""
    records_by_tile_id: dict[int, dict[int, int]] = defaultdict(dict)
    for edge_id, live_speed in speeds_by_edge_id.items():
        edge_index, tile_id = divmod(edge_id, 1 << TILE_ID_BIT_COUNT)
        records_by_tile_id[tile_id][edge_index] = encode_record(live_speed)

    with tarfile.open(extract_path) as archive:
        index = next(iter(archive))
    with extract_path.open("r+b") as file, mmap.mmap(file.fileno(), 0) as extract:
        index_bytes = extract[index.offset_data : index.offset_data + index.size]
        for offset, tile_id, size in INDEX_ENTRY.iter_unpack(index_bytes):
            records = bytearray(size - TILE_HEADER_SIZE)
            for edge_index, record in records_by_tile_id[tile_id].items():
                SPEED_RECORD.pack_into(records, edge_index * SPEED_RECORD.size, record)
            records_slice = slice(offset + TILE_HEADER_SIZE, offset + size)
            if extract[records_slice] != records:
                extract[records_slice] = records
