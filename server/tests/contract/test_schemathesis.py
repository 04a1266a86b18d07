"""Schemathesis finds no 500 and no reply outside the OpenAPI document.

SCHEMATHESIS_SEED and SCHEMATHESIS_EXAMPLE_COUNT select another or a longer run.
"""

import os
from random import Random

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi import checks

from tests.access.operations import OPENAPI, OPERATIONS
from tests.contract.case_rewriting import create_known_values, prepare_request

SEED = int(os.environ.get("SCHEMATHESIS_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "15"))
SCHEMA = schemathesis.openapi.from_dict(OPENAPI)
READ_OPERATIONS = [operation for operation in OPERATIONS if operation.method == "GET"]
WRITE_OPERATIONS = [operation for operation in OPERATIONS if operation.method != "GET"]
CHECKS = [
    not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]


def generate_cases(operation):
    """Generate ahead of the requests, since replaying or shrinking a write would meet changed data."""
    cases = []
    definition = SCHEMA[operation.path][operation.method]

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=HealthCheck,
    )
    @given(st.one_of(definition.as_strategy(generation_mode=mode) for mode in GenerationMode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


@pytest.fixture
async def check_operation(client, factory, account, moderator):
    known_values = await create_known_values(client, factory, account, moderator)

    async def check_operation(operation):
        random = Random(f"{SEED} {operation}")
        callers = [account.user, account.partner, moderator]
        caller_weights = [1, 0, 8] if operation.path.startswith("/admin") else [6, 2, 1]
        for case in generate_cases(operation):
            request = prepare_request(case, random=random, known_values=known_values)
            [caller] = random.choices(callers, caller_weights)
            headers = dict(request.headers) | caller.headers
            response = await client.request(
                request.method, request.url, content=request.body, headers=headers
            )
            case.validate_response(response, checks=CHECKS)

    return check_operation


async def test_reads_conform_to_the_schema(check_operation):
    for operation in READ_OPERATIONS:
        await check_operation(operation)


@pytest.mark.parametrize("operation", WRITE_OPERATIONS, ids=str)
async def test_write_conforms_to_the_schema(check_operation, operation):
    await check_operation(operation)
