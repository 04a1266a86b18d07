import pytest

from tests.access.operations import OPENAPI, OPERATIONS, get_path_values
from tests.support import active_account
from tests.support.active_account import build_report_body
from tests.support.moderation import create_flagged_listing, create_rejected_listing

PRIVATE_FIELD_NAMES = {"email", "homeLat", "homeLng", "authId"}
PRIVATE_VALUES = [active_account.EMAIL, active_account.AUTH_ID, *map(str, active_account.HOME)]


async def find_operations_revealing_private_values(client, account, headers):
    revealing_operations = set()
    for operation in OPERATIONS:
        if operation.method == "GET":
            response = await operation.send_request(
                client, headers=headers, path_values=get_path_values(account)
            )
            if any(value.encode() in response.content for value in PRIVATE_VALUES):
                revealing_operations.add(str(operation))
    return revealing_operations


def test_only_the_own_profile_schemas_have_private_fields():
    schema_names = {
        name
        for name, schema in OPENAPI["components"]["schemas"].items()
        if PRIVATE_FIELD_NAMES & set(schema.get("properties", {}))
    }

    assert schema_names == {"ProfilePublic", "ProfileUpdate"}


async def test_owner_gets_private_values_only_from_profile_and_export(client, account):
    operations = await find_operations_revealing_private_values(client, account, account.user.headers)

    assert operations == {"GET /profile", "GET /profile/export"}


@pytest.mark.parametrize("viewer", ["partner", "third_user", "moderator", "anonymous"])
async def test_no_response_reveals_home_or_email_to_others(client, factory, account, user, moderator, viewer):
    await create_flagged_listing(factory, account.user)
    await create_rejected_listing(factory, account.user)
    await client.post("/reports", json=build_report_body("user", account.user.id), headers=user.headers)
    headers_by_viewer = {
        "partner": account.partner.headers,
        "third_user": user.headers,
        "moderator": moderator.headers,
        "anonymous": {},
    }

    assert await find_operations_revealing_private_values(client, account, headers_by_viewer[viewer]) == set()
