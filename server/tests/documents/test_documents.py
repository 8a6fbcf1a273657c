from io import BytesIO

import pytest
from PIL import Image

from landside.documents.service import UNFINISHED_UPLOAD_TTL, UPLOAD_LIMIT
from landside.documents.tasks import delete_obsolete_documents
from landside.storage.transfers import MAX_FILE_BYTES
from tests.support.clock import format_local_time
from tests.support.concurrency import run_concurrently
from tests.support.uploads import encode_photo, raise_storage_outage, upload_document


@pytest.fixture
def document(driver):
    return upload_document(driver).raise_for_status().json()


def list_documents(driver):
    return driver.get_json("/me/documents")["items"]


def reject_document(operator, document, reason="The expiry date is cut off"):
    return operator.post(f"/operator/documents/{document['id']}/reject", json={"reason": reason})


def test_uploaded_document_is_pending(driver, document):
    assert [(item["kind"], item["status"]) for item in list_documents(driver)] == [
        ("licence", "pending")
    ]


def test_upload_time_has_the_drivers_offset(document):
    assert document["uploadedAt"] == format_local_time("06:00")


def test_each_kind_has_its_own_document(driver):
    for kind in ("licence", "registration", "insurance"):
        upload_document(driver, kind=kind)

    assert len(list_documents(driver)) == 3


def test_driver_does_not_see_another_drivers_document(factory, document):
    assert list_documents(factory.create_driver()) == []


def test_invalid_image_is_refused_and_keeps_the_current_document(driver, document):
    response = upload_document(driver, b"not an image")

    assert (response.json()["code"], list_documents(driver)) == ("invalid_image", [document])


@pytest.mark.parametrize(
    ("size", "expected_status"),
    [(MAX_FILE_BYTES, 200), (MAX_FILE_BYTES + 1, 413), (2 * MAX_FILE_BYTES, 413)],
)
def test_file_size_limit_is_10_mib(driver, size, expected_status):
    response = upload_document(driver, encode_photo().ljust(size, b"\0"))

    assert response.status_code == expected_status


def test_uploads_are_rate_limited(context, driver):
    for _ in range(30):
        UPLOAD_LIMIT.consume(context, str(driver.id))

    assert upload_document(driver).status_code == 429


def test_storage_outage_keeps_the_current_document(context, driver, document, monkeypatch):
    monkeypatch.setattr(context.adapters.file_storage, "write_file", raise_storage_outage)

    response = upload_document(driver)

    assert (response.status_code, list_documents(driver)) == (503, [document])


def test_concurrent_uploads_leave_one_document(driver):
    run_concurrently([lambda: upload_document(driver).raise_for_status()] * 3)

    assert len(list_documents(driver)) == 1


def test_replaced_photo_is_deleted_from_storage(context, driver, document):
    replacement = upload_document(driver).json()

    delete_obsolete_documents(context)

    assert context.adapters.file_storage.list_keys() == [f"documents/{replacement['id']}.jpg"]


def test_file_of_an_unfinished_upload_is_deleted(context, clock, driver, monkeypatch):
    monkeypatch.setattr("landside.documents.service.lock_driver", raise_storage_outage)
    upload_document(driver)
    assert context.adapters.file_storage.list_keys()
    clock.shift(UNFINISHED_UPLOAD_TTL)

    delete_obsolete_documents(context)

    assert context.adapters.file_storage.list_keys() == []


def test_operator_downloads_the_photo(operator, document):
    response = operator.get(f"/operator/documents/{document['id']}/file")

    assert Image.open(BytesIO(response.content)).size == (64, 48)


def test_pending_filter_excludes_reviewed_documents(operator, driver, document):
    pending_document = upload_document(driver, kind="insurance").json()
    operator.post(f"/operator/documents/{document['id']}/approve")

    assert operator.get_json("/operator/documents", status="pending")["items"] == [pending_document]


def test_driver_filter_excludes_other_drivers(factory, operator, driver, document):
    upload_document(factory.create_driver())

    assert operator.get_json("/operator/documents", driverId=str(driver.id))["items"] == [document]


def test_driver_sees_the_rejection_reason(operator, driver, document):
    reject_document(operator, document, "Too blurry")

    [item] = list_documents(driver)
    assert (item["status"], item["rejectionReason"]) == ("rejected", "Too blurry")


def test_rejection_requires_a_reason(operator, document):
    assert reject_document(operator, document, " ").json()["fields"][0]["field"] == "reason"


def test_new_photo_clears_the_rejection(operator, driver, document):
    reject_document(operator, document)

    upload_document(driver)

    [item] = list_documents(driver)
    assert (item["status"], item["rejectionReason"]) == ("pending", None)


def test_replaced_photo_cannot_be_approved(operator, driver, document):
    upload_document(driver)

    assert operator.post(f"/operator/documents/{document['id']}/approve").status_code == 404
