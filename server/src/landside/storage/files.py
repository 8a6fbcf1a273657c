from typing import Protocol


class FileStorage(Protocol):
    """Private files by key. Each method raises ServiceUnavailableError during an outage."""

    def write_file(self, key: str, content: bytes, content_type: str) -> None:
        """Create or replace the file."""

    def read_file(self, key: str) -> bytes:
        """Return the file's content, or raise NotFoundError."""

    def delete_file(self, key: str) -> None:
        """Delete the file if it exists."""
