"""One contract for the S3 adapter, against moto's server, and for the development fake."""

import pytest
from moto.server import ThreadedMotoServer

from dev.file_storage import FakeFileStorage
from landside.errors import NotFoundError, ServiceUnavailableError
from landside.storage.s3 import S3FileStorage, S3Settings
from tests.support.ports import find_free_port

KEY = "documents/photo.jpg"


def create_s3_storage(port, bucket="landside"):
    settings = S3Settings(
        s3_bucket=bucket,
        s3_region="us-east-1",
        s3_endpoint_url=f"http://127.0.0.1:{port}",
        s3_access_key_id="test",
        s3_secret_access_key="test",
    )
    return S3FileStorage(settings)


@pytest.fixture(scope="module")
def s3_port():
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    yield server.get_host_and_port()[1]
    server.stop()


@pytest.fixture
def s3_storage(s3_port):
    storage = create_s3_storage(s3_port)
    storage.client.create_bucket(Bucket=storage.bucket)
    yield storage
    storage.client.close()


@pytest.fixture(params=["s3", "fake"])
def storage(request, s3_storage, tmp_path):
    return s3_storage if request.param == "s3" else FakeFileStorage(tmp_path)


def test_read_returns_the_last_written_content(storage):
    storage.write_file(KEY, b"first", "image/jpeg")
    storage.write_file(KEY, b"\0\xffsecond", "image/jpeg")

    assert storage.read_file(KEY) == b"\0\xffsecond"


def test_deleted_file_is_not_found(storage):
    storage.write_file(KEY, b"content", "image/jpeg")

    storage.delete_file(KEY)

    with pytest.raises(NotFoundError):
        storage.read_file(KEY)


def test_deleting_a_missing_file_succeeds(storage):
    assert storage.delete_file("documents/missing.jpg") is None


def test_s3_object_has_its_content_type(s3_storage):
    s3_storage.write_file(KEY, b"content", "image/jpeg")

    metadata = s3_storage.client.head_object(Bucket=s3_storage.bucket, Key=KEY)
    assert metadata["ContentType"] == "image/jpeg"


def test_missing_s3_bucket_is_an_outage(s3_port):
    with pytest.raises(ServiceUnavailableError):
        create_s3_storage(s3_port, bucket="missing").read_file(KEY)


def test_stopped_s3_server_is_an_outage():
    with pytest.raises(ServiceUnavailableError):
        create_s3_storage(find_free_port()).write_file(KEY, b"content", "image/jpeg")
