from dataclasses import dataclass


@dataclass(frozen=True)
class Adapters:
    """The external services that an entry point hands to the API and the worker."""
