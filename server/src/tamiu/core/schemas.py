"""Base classes and constrained types for every request and reply schema."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, date, datetime, time
from typing import Annotated, Self

import phonenumbers
from annotated_types import GroupedMetadata
from email_validator import EmailNotValidError, validate_email
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    model_validator,
)
from pydantic.alias_generators import to_camel

from tamiu.core.i18n import LocalizedText


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


class InvalidValueError(ValueError):
    """Raised by a validator to show `message` at the field."""

    def __init__(self, message: LocalizedText) -> None:
        super().__init__(message.en)
        self.message = message


def reject_nul(value: str) -> str:
    # PostgreSQL cannot store NUL. Pydantic itself rejects unpaired surrogates.
    if "\x00" in value:
        raise InvalidValueError(
            LocalizedText(
                en="This text has a character that cannot be saved. Please retype it.",
                id="Teks ini memuat karakter yang tidak dapat disimpan. Silakan ketik ulang.",
            )
        )
    return value


def normalize_email(value: str) -> str:
    try:
        return validate_email(value, check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise InvalidValueError(
            LocalizedText(
                en="Enter an e-mail address such as name@example.com.",
                id="Masukkan alamat e-mail seperti nama@example.com.",
            )
        ) from error


def normalize_phone(value: str) -> str:
    """Return `value` in E.164. A number without a country code is Indonesian."""
    error = InvalidValueError(
        LocalizedText(
            en="Enter a valid phone number. Outside Indonesia, start with + and the country code.",
            id="Masukkan nomor telepon yang valid. Di luar Indonesia, awali dengan + dan kode "
            "negara.",
        )
    )
    try:
        # Most countries write 00 for +, but Indonesia's own international prefixes are 00x.
        number = phonenumbers.parse(re.sub(r"^00", "+", value), "ID")
    except phonenumbers.NumberParseException as cause:
        raise error from cause
    if not phonenumbers.is_valid_number(number):
        raise error
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_time_of_day(value: time) -> time:
    if value.tzinfo:
        raise ValueError("A time of day is in WITA and must have no UTC offset")
    return time(value.hour, value.minute)


@dataclass(frozen=True)
class TextLimits(GroupedMetadata):
    """Trims a string and makes sure that it can be stored: `Annotated[str, TextLimits(300)]`."""

    max_length: int
    min_length: int = 0

    def __iter__(self) -> Iterator[object]:
        yield StringConstraints(
            strip_whitespace=True, min_length=self.min_length, max_length=self.max_length
        )
        yield AfterValidator(reject_nul)


Name = Annotated[str, TextLimits(80, min_length=1)]
Email = Annotated[str, TextLimits(254), AfterValidator(normalize_email)]
Phone = Annotated[str, TextLimits(40), AfterValidator(normalize_phone)]
Rupiah = Annotated[int, Field(strict=True, ge=0, le=1_000_000_000)]

# The bounds keep date arithmetic and time zone conversion inside the range of `datetime`.
PlainDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 1, 1))]
Instant = Annotated[
    AwareDatetime,
    Field(ge=datetime(2000, 1, 1, tzinfo=UTC), le=datetime(2100, 1, 1, tzinfo=UTC)),
]
# "HH:MM" in WITA.
TimeOfDay = Annotated[
    time,
    AfterValidator(normalize_time_of_day),
    PlainSerializer(lambda value: f"{value:%H:%M}", return_type=str, when_used="json"),
]


class LocalizedNameInput(LocalizedText):
    """A short text that has at least one of the two languages."""

    en: Annotated[str, TextLimits(120)] = ""
    id: Annotated[str, TextLimits(120)] = ""

    @model_validator(mode="after")
    def require_one_language(self) -> Self:
        if not self.en and not self.id:
            raise InvalidValueError(
                LocalizedText(en="Fill in at least one language.", id="Isi setidaknya satu bahasa.")
            )
        return self


class LocalizedDescriptionInput(LocalizedText):
    """A longer text that may be empty."""

    en: Annotated[str, TextLimits(2000)] = ""
    id: Annotated[str, TextLimits(2000)] = ""
