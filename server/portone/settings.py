from typing import Annotated, Literal

from pydantic import DirectoryPath, EmailStr, Field, HttpUrl, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


class Settings(BaseSettings):
    """Environment variables that the API and the worker read, whichever services they are given."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+\w+)?://")
    session_secret: SecretStr
    public_url: HttpUrl
    broker_url: str | None = None
    database_pool_size: int = Field(default=20, ge=1)
    database_pool_timeout_seconds: float = Field(default=10, gt=0)

    @field_validator("session_secret")
    @classmethod
    def reject_weak_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(f"must be at least {MIN_SECRET_LENGTH} random characters (openssl rand -hex 32)")
        return secret


class ProductionSettings(Settings):
    """Adds the variables of the real services."""

    google_client_ids: Annotated[list[str], NoDecode] = Field(min_length=1)
    file_directory: DirectoryPath
    mail_from: EmailStr
    smtp_host: str = Field(min_length=1)
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None

    @field_validator("google_client_ids", mode="before")
    @classmethod
    def split_client_ids(cls, value: str) -> list[str]:
        return value.replace(",", " ").split()
