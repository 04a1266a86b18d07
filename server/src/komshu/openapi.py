"""Adds to the OpenAPI document the payloads that no HTTP route carries, so the app's types cover them."""

from typing import Any

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema

from komshu.notifications.schemas import PushData
from komshu.realtime.schemas import ClientCommand, ServerEvent


def add_event_schemas(app: FastAPI) -> None:
    """Extend `app.openapi()` with the socket's frames and the push data."""
    build_route_document = app.openapi

    def build_document() -> dict[str, Any]:
        _, definitions = models_json_schema(
            [(ClientCommand, "validation"), (ServerEvent, "serialization"), (PushData, "serialization")],
            ref_template="#/components/schemas/{model}",
        )
        document = build_route_document()
        components = document["components"]
        components["schemas"] = dict(sorted((definitions["$defs"] | components["schemas"]).items()))
        return document

    app.openapi = build_document  # type: ignore[method-assign]
