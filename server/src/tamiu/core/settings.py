from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, Field, FilePath, SecretStr, model_validator
from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations and imports need."""

    database_url: str = Field(pattern=r"^postgres(ql)?://")
    database_pool_size: int = Field(default=20, ge=1)


class Settings(DatabaseSettings):
    """Read from environment variables of the same names, in upper case."""

    host: str = "127.0.0.1"
    port: int = 8000
    secret_key: SecretStr = Field(min_length=32)
    public_url: Annotated[
        str, Field(pattern=r"^https?://"), AfterValidator(lambda url: url.rstrip("/"))
    ]
    media_directory: Path

    worker_count: int = Field(default=1, ge=1)
    redis_url: str | None = None
    job_interval_seconds: float = Field(default=2, gt=0)
    browser_origin_pattern: str | None = None

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    email_from: str

    sms_gateway_url: str | None = None
    sms_gateway_token: SecretStr | None = None
    # Separate totals, so that no kind of SMS can use up another's. The first is for sign-in codes.
    sms_daily_limit: int = Field(default=500, ge=1)
    sms_alert_daily_limit: int = Field(default=500, ge=0)
    sms_urgent_alert_daily_limit: int = Field(default=500, ge=0)

    # Shown on the payment page. With neither an account nor QRIS, it refers guests to support.
    payment_bank_name: str | None = None
    payment_account_name: str | None = None
    payment_account_number: str | None = None
    payment_qris_image: FilePath | None = None

    @model_validator(mode="after")
    def require_complete_bank_account(self) -> Self:
        values = (self.payment_bank_name, self.payment_account_name, self.payment_account_number)
        if any(values) and not all(values):
            raise ValueError(
                "PAYMENT_BANK_NAME, PAYMENT_ACCOUNT_NAME and PAYMENT_ACCOUNT_NUMBER "
                "must be set together"
            )
        return self

    @model_validator(mode="after")
    def require_redis_for_workers(self) -> Self:
        if self.worker_count > 1 and self.redis_url is None:
            raise ValueError(f"WORKER_COUNT={self.worker_count} requires REDIS_URL")
        return self
