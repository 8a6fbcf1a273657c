"""The operations of openapi.json, so that a new endpoint is tested without being listed."""

import json
import re
from dataclasses import dataclass

from dev.settings import PROJECT_ROOT

DOCUMENT = json.loads((PROJECT_ROOT / "server" / "openapi.json").read_text())
DRIVER_SCHEME = "DriverAccessToken"


@dataclass(frozen=True)
class Operation:
    name: str
    method: str
    path: str
    definition: dict

    def __str__(self):
        return self.name

    @property
    def scheme(self):
        """The name of the credential that the operation requires, or None if it is public."""
        [requirement] = self.definition.get("security", [{}])
        return next(iter(requirement), None)

    @property
    def path_parameter_names(self):
        return re.findall(r"{(\w+)}", self.path)

    @property
    def has_body(self):
        return "requestBody" in self.definition

    def list_parameter_names(self, location):
        parameters = self.definition.get("parameters", [])
        return [parameter["name"] for parameter in parameters if parameter["in"] == location]


OPERATIONS = [
    Operation(definition["operationId"], method.upper(), path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
