"""The production app with stand-ins, control routes and what a browser needs."""

import os
import sys
from dataclasses import replace
from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import PostgresDsn, SecretStr

from dev.control_routes import create_control_router
from dev.database import get_database_name
from dev.demo_catalog.catalog import DemoCatalog
from dev.fakes.adapters import create_fake_adapters
from dev.socket_authorization import SocketAuthorizationMiddleware
from komshu.app import create_app
from komshu.core.settings import Settings
from komshu.integrations.adapters import Adapters
from komshu.integrations.chat_completions_vision import ChatCompletionsVisionModel

MEDIA_ROOT = Path(__file__).parents[1] / ".media"
FAKE_MODEL_DELAY_SECONDS = 1.0


def build_dev_settings(database_url: str) -> Settings:
    return Settings(
        database_url=PostgresDsn(database_url),
        jwt_secret=SecretStr("development-only-secret-for-session-tokens"),
        media_directory=Path(os.environ.get("MEDIA_DIRECTORY", MEDIA_ROOT / get_database_name(database_url))),
    )


def create_dev_app(settings: Settings, catalog: DemoCatalog) -> FastAPI:
    fake_adapters = create_fake_adapters(catalog=catalog, model_delay_seconds=FAKE_MODEL_DELAY_SECONDS)
    app = create_app(settings, use_configured_model(fake_adapters))
    app.include_router(create_control_router(adapters=fake_adapters, catalog=catalog))
    app.add_middleware(SocketAuthorizationMiddleware)
    app.add_middleware(CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])
    return app


def use_configured_model(adapters: Adapters) -> Adapters:
    if not os.environ.get("AI_BASE_URL"):
        return adapters
    if not os.environ.get("AI_MODEL"):
        sys.exit("AI_BASE_URL is set without AI_MODEL: set AI_MODEL to the name of a vision model there.")
    vision_model = ChatCompletionsVisionModel(
        base_url=os.environ["AI_BASE_URL"],
        model_name=os.environ["AI_MODEL"],
        api_key=os.environ.get("AI_API_KEY"),
    )
    return replace(adapters, vision_model=vision_model)
