import re
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints, field_validator

from landside.fields import LineText, ShortText, TimeZoneName, constrain_line
from landside.schemas import ApiModel, PointRequest, PointResponse, RequestModel


def normalize_terminal_code(text: str) -> str:
    """Return `T1` for `t1`, `1` and `Terminal 1`, and any other code in upper case."""
    match = re.fullmatch(r"(?:T|TERMINAL)?\s*([0-9]+)", text.upper())
    return f"T{match[1]}" if match else text.upper()


AirportCode = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True, pattern=r"^\s*[A-Za-z]{3}\s*$")
]
TerminalCode = Annotated[str, constrain_line(20), AfterValidator(normalize_terminal_code)]


class TerminalRequest(RequestModel):
    code: TerminalCode
    name: ShortText
    pickup_point: PointRequest
    dropoff_point: PointRequest
    meeting_instructions: LineText


class AirportRequest(RequestModel):
    name: ShortText
    time_zone: TimeZoneName
    terminals: Annotated[list[TerminalRequest], Field(max_length=20)]

    @field_validator("terminals")
    @classmethod
    def validate_unique_codes(cls, terminals: list[TerminalRequest]) -> list[TerminalRequest]:
        if len({terminal.code for terminal in terminals}) < len(terminals):
            raise ValueError("each terminal code must appear once")
        return terminals


class TerminalResponse(ApiModel):
    code: str
    name: str
    pickup_point: PointResponse
    dropoff_point: PointResponse
    meeting_instructions: str


class AirportResponse(ApiModel):
    code: str
    name: str
    time_zone: str
    terminals: list[TerminalResponse]
