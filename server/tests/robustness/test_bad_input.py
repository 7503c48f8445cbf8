"""No request may cause a 5xx.

The journey calls every operation with valid input. Before each call, its bad variants run and are
rolled back, so each variant meets a state in which the valid call succeeds.
"""

import asyncio
import json
from contextlib import asynccontextmanager
from dataclasses import replace
from urllib.parse import urlencode

import httpx2
import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema

from benchmarks.dataset import load_dataset
from benchmarks.journey import JourneyClient, run_journey
from tests.robustness.request_mutator import RequestMutator

GENERATED_BODY_COUNT = 8


@pytest.fixture
async def send_call(app):
    async def send(call):
        headers = {"Authorization": f"Bearer {call.token}"} if call.token else {}
        url = f"{call.path}?{urlencode(call.query, errors='surrogatepass')}"
        if call.photo is not None:
            return await client.post(url, headers=headers, files={"file": call.photo})
        headers["Content-Type"] = "application/json"
        return await client.request(
            call.method, url, headers=headers, content=json.dumps(call.body)
        )

    transport = httpx2.ASGITransport(app, raise_app_exceptions=False)
    async with httpx2.AsyncClient(transport=transport, base_url="http://testserver") as client:
        yield send


@pytest.fixture
def send_and_roll_back(context, send_call):
    @asynccontextmanager
    async def discard_commits():
        async with context.engine.connect() as connection:
            await connection.begin()
            context.session_factory.configure(
                bind=connection, join_transaction_mode="create_savepoint"
            )
            try:
                yield
            finally:
                context.session_factory.configure(bind=context.engine)

    async def send(call):
        async with discard_commits():
            return await send_call(call)

    return send


@pytest.fixture
async def run_journey_with(context, clock, email_sender, send_call):
    """Run the journey, awaiting `before_call(call)` once for each operation."""
    await load_dataset(context.settings.database_url, clock.get_now(), venue_count=3)

    async def run(before_call):
        operations = set()

        async def send_valid_call(call):
            if call.operation not in operations:
                operations.add(call.operation)
                await before_call(call)
            response = await send_call(call)
            assert response.is_success, (call, response.text)
            is_json = response.content and "json" in response.headers["Content-Type"]
            return response.json() if is_json else None

        await run_journey(
            JourneyClient(send_valid_call, lambda: email_sender.emails[-1].subject, clock)
        )
        return operations

    return run


def describe_failure(call, response):
    values = ascii((call.path_values, call.query, call.body))
    return f"{response.status_code} from {call.operation} with {values:.500}"


async def test_extreme_value_in_any_field_of_any_operation_causes_no_server_error(
    app, run_journey_with, send_and_roll_back
):
    mutator, failures = RequestMutator(app.openapi()), []

    async def send_mutations(call):
        for mutation in mutator.mutate_call(call):
            response = await send_and_roll_back(mutation)
            if response.is_server_error:
                failures.append(describe_failure(mutation, response))

    operations = await run_journey_with(send_mutations)

    assert failures == []
    assert operations == {
        f"{method.upper()} {path}"
        for path, methods in app.openapi()["paths"].items()
        for method in methods
    }, "each operation needs a call in benchmarks/journey"


async def test_generated_bodies_cause_no_server_error(app, run_journey_with, send_and_roll_back):
    mutator, loop = RequestMutator(app.openapi()), asyncio.get_running_loop()

    async def send_generated_bodies(call):
        schema = mutator.find_body_schema(call)
        if schema is None:
            return
        bodies = from_schema(
            {**mutator.resolve_schema(schema), "components": app.openapi()["components"]},
            custom_formats={"uuid": st.uuids().map(str)},
        )

        @settings(max_examples=GENERATED_BODY_COUNT, suppress_health_check=list(HealthCheck))
        @given(bodies)
        def check_body(body):
            # Ids stay valid, so that the request passes the lookups and reaches the rules.
            ids = {name: value for name, value in call.body.items() if name.endswith("Id")}
            mutation = replace(call, body=body | ids)
            response = asyncio.run_coroutine_threadsafe(send_and_roll_back(mutation), loop).result()
            assert not response.is_server_error, describe_failure(mutation, response)

        await asyncio.to_thread(check_body)

    await run_journey_with(send_generated_bodies)
