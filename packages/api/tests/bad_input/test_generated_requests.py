"""Valid and invalid requests that schemathesis generates from the OpenAPI document."""

import hypothesis
import pytest
import schemathesis
from schemathesis import GenerationMode

from hoistwise.application import create_unconfigured_app

SCHEMA = schemathesis.openapi.from_dict(create_unconfigured_app().openapi())
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_generated_request_causes_no_server_error(operation, app, start_server, headers):
    base_url = start_server(app)
    strategies = [operation.as_strategy(generation_mode=mode) for mode in GenerationMode]

    @hypothesis.given(hypothesis.strategies.one_of(strategies))
    @hypothesis.settings(max_examples=25, suppress_health_check=list(hypothesis.HealthCheck))
    def send_request(case):
        response = case.call(base_url=base_url, headers=headers)

        assert response.status_code < 500

    send_request()
