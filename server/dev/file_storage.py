from pathlib import Path

from landside.errors import NotFoundError


class FakeFileStorage:
    """Keeps each file in a directory, with its key as the relative path."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def write_file(self, key: str, content: bytes, content_type: str) -> None:
        path = self.directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)

    def read_file(self, key: str) -> bytes:
        try:
            return (self.directory / key).read_bytes()
        except FileNotFoundError:
            raise NotFoundError(f"file with key={key} does not exist") from None

    def delete_file(self, key: str) -> None:
        (self.directory / key).unlink(missing_ok=True)

    def list_keys(self) -> list[str]:
        return [str(path.relative_to(self.directory)) for path in self.directory.glob("*/*")]
