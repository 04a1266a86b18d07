"""The operations of the OpenAPI document, so that the access tests cover a new route without a change."""

import json
from dataclasses import dataclass
from string import Formatter
from uuid import uuid4

from dev.export_openapi import render_openapi
from tests.support.factory import KADIKOY

OPENAPI = json.loads(render_openapi())
REQUIRED_QUERY_VALUES = KADIKOY._asdict() | {"north": 41.1, "south": 40.9, "east": 29.1, "west": 28.9}


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    required_query_names: tuple[str, ...]

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def path_parameter_names(self):
        return {name for _, name, _, _ in Formatter().parse(self.path) if name}

    async def send_request(self, client, *, headers=None, path_values=None, body=None):
        """Path parameters that `path_values` lacks get a random id."""
        random_ids = {name: uuid4() for name in self.path_parameter_names}
        return await client.request(
            self.method,
            self.path.format(**random_ids | (path_values or {})),
            params={name: REQUIRED_QUERY_VALUES[name] for name in self.required_query_names},
            json=body,
            headers=headers,
        )


OPERATIONS = [
    Operation(
        method=method.upper(),
        path=path,
        required_query_names=tuple(
            parameter["name"]
            for parameter in definition.get("parameters", [])
            if parameter["in"] == "query" and parameter["required"]
        ),
    )
    for path, definitions in OPENAPI["paths"].items()
    for method, definition in definitions.items()
]


def get_path_values(account):
    """Return the ids of the account's resources, by the name of their path parameter."""
    return {
        "user_id": account.user.id,
        "listing_id": account.listing.id,
        "media_id": account.listing.cover_media_id,
        "offer_id": account.accepted_offer.id,
        "conversation_id": account.accepted_offer.conversation_id,
        "saved_search_id": account.saved_search_id,
    }
