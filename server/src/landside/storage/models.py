from landside.database import Base


class StoredFile(Base):
    """A row that owns one file. It is inserted before the file, and deleted after it."""

    __abstract__ = True

    @property
    def storage_key(self) -> str:
        raise NotImplementedError
