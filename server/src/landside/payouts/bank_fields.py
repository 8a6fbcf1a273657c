"""Input types for Australian bank details, and the text that an ABA file allows."""

import re
import unicodedata
from typing import Annotated

from anyascii import anyascii
from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError

from landside.fields import MULTILINE_PATTERN, collapse_whitespace

DISALLOWED_ABA_CHARACTER = re.compile(r"[^A-Za-z0-9 ^_\[\]',?;:=#/.*()&%!$@+-]")
# Whitespace, the hyphen, and the Unicode dashes that a paste can bring.
DIGIT_SEPARATOR = re.compile(r"[\s\u2010-\u2015-]")
# Emoji and their modifiers, which anyascii would spell out as ":taxi:".
SYMBOL_CATEGORIES = ("So", "Sk")


def convert_to_aba_text(text: str) -> str:
    without_symbols = "".join(
        character for character in text if unicodedata.category(character) not in SYMBOL_CATEGORIES
    )
    ascii_text = anyascii(collapse_whitespace(without_symbols))
    return collapse_whitespace(DISALLOWED_ABA_CHARACTER.sub(" ", ascii_text))


def normalize_account_name(text: str) -> str:
    if not any(character.isalnum() for character in convert_to_aba_text(text)):
        raise PydanticCustomError("invalid_account_name", "value has no letter or digit")
    return collapse_whitespace(text)


def normalize_bsb(text: str) -> str:
    """Return the BSB as NNN-NNN."""
    digits = DIGIT_SEPARATOR.sub("", text)
    if not re.fullmatch(r"[0-9]{6}", digits) or int(digits) == 0:
        raise PydanticCustomError("invalid_bsb", "value is not a BSB of 6 digits")
    return f"{digits[:3]}-{digits[3:]}"


def normalize_account_number(text: str) -> str:
    """Return the digits, with their leading zeros. An ABA record has room for 9."""
    digits = DIGIT_SEPARATOR.sub("", text)
    if not re.fullmatch(r"[0-9]{4,9}", digits) or int(digits) == 0:
        raise PydanticCustomError(
            "invalid_account_number", "value is not an account number of 4 to 9 digits"
        )
    return digits


TypedText = Annotated[str, StringConstraints(max_length=100, pattern=MULTILINE_PATTERN)]
AccountName = Annotated[TypedText, AfterValidator(normalize_account_name)]
Bsb = Annotated[TypedText, AfterValidator(normalize_bsb)]
AccountNumber = Annotated[TypedText, AfterValidator(normalize_account_number)]
