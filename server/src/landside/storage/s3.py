from collections.abc import Iterator
from contextlib import contextmanager

import boto3
import structlog
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from pydantic import HttpUrl, SecretStr
from pydantic_settings import BaseSettings

from landside.errors import NotFoundError, ServiceUnavailableError

# Two attempts end before the app's 15-second timeout.
CLIENT_CONFIG = Config(
    connect_timeout=2, read_timeout=5, retries={"mode": "standard", "total_max_attempts": 2}
)

logger = structlog.get_logger()


class S3Settings(BaseSettings):
    s3_bucket: str
    s3_region: str = "ap-southeast-2"
    s3_endpoint_url: HttpUrl | None = None
    # Without these two, boto3 uses its default credential chain, such as an instance role.
    s3_access_key_id: str | None = None
    s3_secret_access_key: SecretStr | None = None


@contextmanager
def translate_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        logger.warning("file_storage_unavailable", error=repr(error))
        raise ServiceUnavailableError("file storage is unavailable") from error


class S3FileStorage:
    def __init__(self, settings: S3Settings) -> None:
        secret_access_key = settings.s3_secret_access_key
        self.bucket = settings.s3_bucket
        self.client = boto3.client(
            "s3",
            region_name=settings.s3_region,
            endpoint_url=str(settings.s3_endpoint_url) if settings.s3_endpoint_url else None,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=secret_access_key.get_secret_value()
            if secret_access_key
            else None,
            config=CLIENT_CONFIG,
        )

    def write_file(self, key: str, content: bytes, content_type: str) -> None:
        with translate_errors():
            self.client.put_object(
                Bucket=self.bucket, Key=key, Body=content, ContentType=content_type
            )

    def read_file(self, key: str) -> bytes:
        with translate_errors():
            try:
                return self.client.get_object(Bucket=self.bucket, Key=key)["Body"].read()
            except self.client.exceptions.NoSuchKey:
                raise NotFoundError(f"file with key={key} does not exist") from None

    def delete_file(self, key: str) -> None:
        with translate_errors():
            self.client.delete_object(Bucket=self.bucket, Key=key)
