from typing import Literal

from pydantic import EmailStr, Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    """Reads environment variables. A validation error names the variable and omits its value."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://")
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    signing_secret: SecretStr = Field(min_length=32)
    public_url: HttpUrl
    support_email: EmailStr
    redis_url: str | None = None
    auth_requests_per_address: int = Field(default=100, ge=1)

    def build_public_url(self, path: str) -> str:
        return str(self.public_url).removesuffix("/") + path


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_sender: EmailStr
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
