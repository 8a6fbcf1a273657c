from typing import Any, ClassVar, Generic, TypeVar

from pydantic import BaseModel, ConfigDict, ValidationInfo, field_validator
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from landside.fields import Latitude, Longitude

ItemT = TypeVar("ItemT")


class ApiModel(BaseModel):
    """A JSON body with camelCase keys."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestModel(ApiModel):
    """A request body. An unknown key is an error, so that a misspelt field is never ignored."""

    model_config = ConfigDict(extra="forbid")


class PatchModel(RequestModel):
    """A partial update. An omitted field is unchanged; only `nullable_fields` accept null."""

    nullable_fields: ClassVar[frozenset[str]] = frozenset()

    @field_validator("*")
    @classmethod
    def reject_null(cls, value: object, info: ValidationInfo) -> object:
        if value is None and info.field_name not in cls.nullable_fields:
            raise PydanticCustomError("null_not_allowed", "value must not be null")
        return value

    def get_changes(self) -> dict[str, Any]:
        return {name: getattr(self, name) for name in self.model_fields_set}


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


class PointRequest(RequestModel):
    lat: Latitude
    lng: Longitude


class PointResponse(ApiModel):
    lat: float
    lng: float
