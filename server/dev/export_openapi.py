"""Writes openapi.json: `python -m dev.export_openapi`."""

import json
from pathlib import Path

from dev.app import build_dev_settings
from dev.database import DEFAULT_DATABASE_URL
from dev.fakes.adapters import create_fake_adapters
from komshu.app import create_app

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def render_openapi() -> str:
    app = create_app(build_dev_settings(DEFAULT_DATABASE_URL), create_fake_adapters())
    return json.dumps(app.openapi(), indent=2, ensure_ascii=False) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
