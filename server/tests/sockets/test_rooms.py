import asyncio

import socketio

from landside.sockets.rooms import RoomIndex


def create_manager():
    return socketio.AsyncServer(client_manager=RoomIndex()).manager


def test_disconnect_removes_only_that_socket_from_its_rooms():
    manager = create_manager()
    first_sid, second_sid = (asyncio.run(manager.pre_connect(name, "/")) for name in ("a", "b"))
    for sid in (first_sid, second_sid):
        manager.basic_enter_room(sid, "/", "session")

    manager.basic_disconnect(first_sid, "/")

    assert list(manager.get_participants("/", "session")) == [(second_sid, "b")]


def test_disconnect_leaves_no_record_of_the_socket():
    manager = create_manager()
    sid = asyncio.run(manager.pre_connect("a", "/"))
    manager.basic_enter_room(sid, "/", "session")
    manager.pre_disconnect(sid, "/")

    manager.basic_disconnect(sid, "/")

    assert [name for name, value in vars(manager).items() if sid in repr(value)] == []
