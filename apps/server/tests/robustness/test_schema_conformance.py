"""Every operation, driven by Schemathesis from openapi.json."""

from hypothesis import HealthCheck, given, seed, settings, strategies
from schemathesis import GenerationMode, checks

SEED = 1
MAX_EXAMPLE_COUNT = 30
RESPONSE_CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]


def validate_generated_cases(operation, arguments):
    """Send requests that match the schema, and requests that violate it."""
    # The valid token is added on sending, so that generation cannot replace it.
    authorization = arguments.get("headers", {}).get("Authorization")
    headers = {"Authorization": authorization} if authorization else {}

    @seed(SEED)
    @settings(
        max_examples=MAX_EXAMPLE_COUNT,
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(case=strategies.one_of(operation.as_strategy(mode) for mode in GenerationMode))
    def validate_case(case):
        case.call_and_validate(headers=headers, checks=RESPONSE_CHECKS)

    validate_case()


def test_valid_request_succeeds_and_matches_the_schema(operations, valid_arguments, subtests):
    for operation in operations:
        with subtests.test(operation.label):
            case = operation.Case(**valid_arguments.get(operation.label, {}))

            response = case.call_and_validate(checks=RESPONSE_CHECKS)

            assert response.status_code < 300, response.text


def test_generated_requests_get_responses_that_match_the_schema(
    operations, valid_arguments, subtests
):
    for operation in operations:
        if operation.body or any(operation.iter_parameters()):
            with subtests.test(operation.label):
                validate_generated_cases(operation, valid_arguments[operation.label])
