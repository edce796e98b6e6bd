"""Typed refusals. Each carries its HTTP status, a stable code and a message in both languages."""

from typing import Any

from pydantic import BaseModel

from tamiu.core.i18n import Locale, LocalizedText
from tamiu.core.schemas import ApiModel


class FieldErrorReply(ApiModel):
    field: str
    message: str


class ErrorReply(ApiModel):
    code: str
    message: str
    fields: list[FieldErrorReply]
    current: dict[str, Any] | None


class ApiError(Exception):
    """Subclasses set `code` and `message`; `message` can be replaced to name values."""

    status: int = 500
    code: str = "internal_error"
    message = LocalizedText(
        en="Something went wrong on our side. Please try again.",
        id="Terjadi kesalahan di pihak kami. Silakan coba lagi.",
    )

    def __init__(
        self, message: LocalizedText | None = None, *, current: BaseModel | None = None
    ) -> None:
        """`current` is the present state of the entity, for the caller that lost a race."""
        self.message = message or self.message
        self.current = current
        self.fields: dict[str, LocalizedText] = {}
        super().__init__(self.message.en)

    def build_reply(self, locale: Locale) -> ErrorReply:
        return ErrorReply(
            code=self.code,
            message=self.message.translate(locale),
            fields=[
                FieldErrorReply(field=field, message=message.translate(locale))
                for field, message in self.fields.items()
            ],
            current=self.current.model_dump(mode="json") if self.current else None,
        )


class MalformedRequestError(ApiError):
    status = 400
    code = "malformed_request"
    message = LocalizedText(
        en="This request could not be read.", id="Permintaan ini tidak dapat dibaca."
    )


class UnauthorizedError(ApiError):
    status = 401
    code = "unauthorized"
    message = LocalizedText(en="Please sign in again.", id="Silakan masuk kembali.")


class ForbiddenError(ApiError):
    status = 403
    code = "forbidden"
    message = LocalizedText(
        en="Your account is not allowed to do this.",
        id="Akun Anda tidak diizinkan melakukan ini.",
    )


class NotFoundError(ApiError):
    status = 404
    code = "not_found"
    message = LocalizedText(en="We could not find this.", id="Kami tidak dapat menemukannya.")


class ConflictError(ApiError):
    status = 409
    code = "conflict"
    message = LocalizedText(
        en="This has changed in the meantime. Check it and try again.",
        id="Data ini baru saja berubah. Periksa lalu coba lagi.",
    )


class ClientIdReusedError(ConflictError):
    code = "client_id_reused"
    message = LocalizedText(
        en="This was already sent with different details.",
        id="Ini sudah dikirim dengan rincian yang berbeda.",
    )


class BodyTooLargeError(ApiError):
    status = 413
    code = "body_too_large"
    message = LocalizedText(en="This is too large to send.", id="Ukurannya terlalu besar.")


class InvalidFieldsError(ApiError):
    """Maps each field's camelCase path, such as `items.0.qty`, to its message."""

    status = 422
    code = "invalid_fields"

    def __init__(self, fields: dict[str, LocalizedText]) -> None:
        super().__init__(next(iter(fields.values())))
        self.fields = fields


class TooManyAttemptsError(ApiError):
    status = 429
    code = "too_many_attempts"


class UnavailableError(ApiError):
    status = 503
    code = "unavailable"
    message = LocalizedText(
        en="Tamiu is busy right now. Please try again in a moment.",
        id="Tamiu sedang sibuk. Silakan coba lagi sebentar lagi.",
    )
