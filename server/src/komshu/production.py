"""The settings of `komshu serve`, and the real adapters that they configure."""

from typing import Annotated, Literal, Self

from pydantic import BeforeValidator, EmailStr, Field, HttpUrl, SecretStr, model_validator
from pydantic_settings import NoDecode, SettingsConfigDict

from komshu.core.settings import Settings
from komshu.integrations.adapters import Adapters
from komshu.integrations.chat_completions_vision import ChatCompletionsVisionModel
from komshu.integrations.expo_push import ExpoPushSender
from komshu.integrations.google_identity import GoogleIdentityVerifier
from komshu.integrations.mail import MailSender
from komshu.integrations.smtp_mail import SmtpMailSender, SmtpSecurity, UnconfiguredMailSender


def split_on_commas(value: str) -> list[str]:
    return value.replace(",", " ").split()


PortNumber = Annotated[int, Field(ge=1, le=65535)]


class ProductionSettings(Settings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    host: str = "127.0.0.1"
    port: PortNumber = 8000
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    google_client_ids: Annotated[list[str], NoDecode, Field(min_length=1), BeforeValidator(split_on_commas)]

    ai_base_url: HttpUrl
    ai_model: str
    ai_api_key: SecretStr | None = None

    expo_access_token: SecretStr | None = None

    smtp_host: str | None = None
    smtp_port: PortNumber = 587
    smtp_security: SmtpSecurity = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: EmailStr | None = None

    @model_validator(mode="after")
    def require_complete_mail_settings(self) -> Self:
        if (self.smtp_host is None) != (self.mail_from is None):
            raise ValueError("SMTP_HOST and MAIL_FROM must be set together")
        return self


def create_production_adapters(settings: ProductionSettings) -> Adapters:
    return Adapters(
        identity_verifier=GoogleIdentityVerifier(client_ids=settings.google_client_ids),
        vision_model=ChatCompletionsVisionModel(
            base_url=str(settings.ai_base_url),
            model_name=settings.ai_model,
            api_key=get_secret_value(settings.ai_api_key),
        ),
        push_sender=ExpoPushSender(access_token=get_secret_value(settings.expo_access_token)),
        mail_sender=create_mail_sender(settings),
    )


def create_mail_sender(settings: ProductionSettings) -> MailSender:
    if settings.smtp_host is None or settings.mail_from is None:
        return UnconfiguredMailSender()
    return SmtpMailSender(
        host=settings.smtp_host,
        port=settings.smtp_port,
        security=settings.smtp_security,
        sender_address=settings.mail_from,
        username=settings.smtp_username,
        password=get_secret_value(settings.smtp_password),
    )


def get_secret_value(secret: SecretStr | None) -> str | None:
    return secret.get_secret_value() if secret else None
