from pathlib import Path
from typing import Annotated

from pydantic import Field, PostgresDsn, SecretStr
from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    database_url: PostgresDsn
    database_pool_size: Annotated[int, Field(ge=1)] = 10


class Settings(DatabaseSettings):
    """What `create_app` needs, read from environment variables of the same names in upper case."""

    jwt_secret: Annotated[SecretStr, Field(min_length=32)]
    media_directory: Path = Path("media")
