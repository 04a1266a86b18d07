import pytest


@pytest.mark.parametrize("schema_name", ["ClientCommand", "ServerEvent", "PushData"])
def test_document_has_the_payloads_that_no_route_carries(app, schema_name):
    assert schema_name in app.openapi()["components"]["schemas"]
