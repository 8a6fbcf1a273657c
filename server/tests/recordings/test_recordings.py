from datetime import timedelta
from uuid import uuid4

import pytest

from landside.recordings.service import RECORDING_RETENTION
from landside.recordings.tasks import delete_expired_recordings
from landside.storage.transfers import MAX_FILE_BYTES
from tests.support.clock import format_time_from_now
from tests.support.concurrency import run_concurrently
from tests.support.uploads import AUDIO, raise_storage_outage, upload_recording


@pytest.fixture
def trip(factory, driver):
    return factory.create_trip(driver, "on_board")


@pytest.fixture
def recording(driver, trip):
    return upload_recording(driver, trip).raise_for_status().json()


def list_recordings(operator, order):
    return operator.get_json(f"/operator/orders/{order['id']}/recordings")["items"]


def download_recording(client, recording):
    return client.get(f"/operator/recordings/{recording['id']}/file")


def test_operator_downloads_the_uploaded_audio(operator, recording):
    assert download_recording(operator, recording).content == AUDIO


def test_driver_cannot_download_their_own_recording(driver, recording):
    assert download_recording(driver, recording).status_code == 401


def test_download_is_audited(operator, recording):
    download_recording(operator, recording)

    records = operator.get_json("/operator/audit-records", subjectId=recording["id"])["items"]
    assert [record["action"] for record in records] == ["download_recording"]


def test_segments_are_listed_by_start_time(operator, driver, trip, recording):
    earlier = upload_recording(driver, trip, startedAt=format_time_from_now(minutes=-2)).json()

    assert list_recordings(operator, trip) == [earlier, recording]


def test_repeated_upload_returns_the_stored_segment(driver, trip, recording):
    assert upload_recording(driver, trip, recording["id"], durationSec=5).json() == recording


def test_repeated_upload_does_not_overwrite_the_audio(operator, driver, trip, recording):
    upload_recording(driver, trip, recording["id"], AUDIO + b"edited")

    assert download_recording(operator, recording).content == AUDIO


def test_concurrent_uploads_of_a_segment_store_it_once(operator, driver, trip):
    recording_id = uuid4()

    run_concurrently([lambda: upload_recording(driver, trip, recording_id).raise_for_status()] * 3)

    assert len(list_recordings(operator, trip)) == 1


def test_upload_succeeds_after_completion(driver, trip):
    driver.send_stage(trip, "completed").raise_for_status()

    assert upload_recording(driver, trip).json()["uploaded"] is True


@pytest.mark.parametrize("action", ["cancel", "unassign"])
def test_upload_succeeds_after_an_interruption(factory, operator, driver, action):
    trip = factory.create_trip(driver, "arrived")
    operator.post(f"/operator/orders/{trip['id']}/{action}").raise_for_status()

    assert upload_recording(driver, trip).json()["uploaded"] is True


def test_upload_to_a_reservation_that_has_not_started_returns_404(factory, driver):
    assert upload_recording(driver, factory.create_reservation(driver=driver)).status_code == 404


def test_upload_with_the_id_of_another_trips_segment_returns_404(factory, recording):
    other_driver = factory.create_driver()
    other_trip = factory.create_trip(other_driver, "on_board")

    assert upload_recording(other_driver, other_trip, recording["id"]).status_code == 404


def test_file_that_is_not_audio_is_refused(driver, trip):
    assert upload_recording(driver, trip, content=b"<html>").json()["code"] == "invalid_audio"


def test_segment_over_five_minutes_is_refused(driver, trip):
    response = upload_recording(driver, trip, durationSec=600)

    assert response.json()["fields"][0]["field"] == "durationSec"


@pytest.mark.parametrize(
    ("size", "expected_status"), [(MAX_FILE_BYTES, 200), (MAX_FILE_BYTES + 1, 413)]
)
def test_file_size_limit_is_10_mib(driver, trip, size, expected_status):
    response = upload_recording(driver, trip, content=AUDIO.ljust(size, b"\0"))

    assert response.status_code == expected_status


def test_segment_count_is_limited(driver, trip, recording, monkeypatch):
    monkeypatch.setattr("landside.recordings.service.MAX_SEGMENT_COUNT_PER_TRIP", 1)

    assert upload_recording(driver, trip).json()["code"] == "too_many_segments"


def test_retry_after_a_storage_outage_stores_the_audio(context, operator, driver, trip):
    recording_id = uuid4()
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(context.adapters.file_storage, "write_file", raise_storage_outage)
        assert upload_recording(driver, trip, recording_id).status_code == 503

    recording = upload_recording(driver, trip, recording_id).json()

    assert download_recording(operator, recording).content == AUDIO


@pytest.mark.parametrize(
    ("age", "expected_file_count"),
    [(RECORDING_RETENTION - timedelta(seconds=1), 1), (RECORDING_RETENTION, 0)],
)
def test_audio_is_deleted_after_30_days(context, clock, recording, age, expected_file_count):
    clock.shift(age)

    delete_expired_recordings(context)

    assert len(context.adapters.file_storage.list_keys()) == expected_file_count


def test_expired_audio_is_unreadable_before_its_deletion(clock, operator, recording):
    clock.shift(RECORDING_RETENTION)

    assert download_recording(operator, recording).status_code == 404
