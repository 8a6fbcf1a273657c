from collections import defaultdict
from typing import Any

import socketio


class RoomIndex(socketio.AsyncManager):
    """Keeps each socket's rooms, so that a disconnect takes constant time.

    The library searches every room for the socket. Each driver has two rooms, so a whole fleet
    that disconnects at once would block the event loop for over 15 seconds.
    """

    # The library sets this, but its type stubs omit it.
    pending_connect: dict[str, list[str]]

    def __init__(self) -> None:
        super().__init__()
        self.rooms_by_sid: dict[str, list[str]] = defaultdict(list)

    def basic_enter_room(
        self, sid: str, namespace: str, room: str, eio_sid: str | None = None
    ) -> None:
        super().basic_enter_room(sid, namespace, room, eio_sid)
        self.rooms_by_sid[sid].append(room)

    def basic_disconnect(self, sid: str, namespace: str, **_options: Any) -> None:
        for room in self.rooms_by_sid.pop(sid, []):
            self.basic_leave_room(sid, namespace, room)
        self.callbacks.pop(sid, None)
        for pending_sids in (self.pending_connect, self.pending_disconnect):
            if sid in pending_sids.get(namespace, []):
                pending_sids[namespace].remove(sid)
