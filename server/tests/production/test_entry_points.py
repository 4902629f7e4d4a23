"""Each test starts a process, because the entry points configure logging globally."""

import json
import subprocess
import sys

import pytest

LOG_SECRETS_SCRIPT = """
import logging
from dawakosh.production.logs import configure_logging
configure_logging()
error = ValueError("Key (phone)=(+919000000001) exists")
logging.error("Bearer eyJhbGciOi.eyJzdWIi.c2ln", exc_info=error)
"""

SEND_REQUEST_SCRIPT = """
from fastapi.testclient import TestClient
from dawakosh.main import app
print(TestClient(app).get("https://dawakosh.test/terms?q=secret").headers["X-Request-ID"], end="")
"""


def run_script(script, environment=None):
    command = [sys.executable, "-W", "ignore", "-c", script]
    return subprocess.run(command, env=environment, capture_output=True, text=True)


@pytest.fixture
def api_environment(database_url):
    return {
        "DATABASE_URL": database_url,
        "REDIS_URL": "memory://",
        "TOKEN_SECRET": "t" * 32,
        "OTP_SECRET": "o" * 32,
        "OPERATING_ENTITY": "Example Trade Services",
        "SUPPORT_EMAIL": "support@dawakosh.example",
        "SUPPORT_PHONE": "+912024450000",
    }


@pytest.mark.parametrize(
    ("module", "variable"),
    [("main", "TOKEN_SECRET"), ("main", "OTP_SECRET"), ("worker", "KANNEL_PASSWORD")],
)
def test_missing_secret_stops_start_up_with_its_name(api_environment, module, variable):
    api_environment.pop(variable, None)

    result = run_script(f"import dawakosh.{module}", api_environment)

    assert result.returncode == 1
    assert f"{variable}: Field required" in result.stderr


def test_request_is_logged_with_its_id_and_without_its_query(api_environment):
    result = run_script(SEND_REQUEST_SCRIPT, api_environment)

    records = [json.loads(line) for line in result.stderr.splitlines()]
    [record] = [record for record in records if record["event"] == "request"]
    assert (record["request_id"], record["path"], record["status"]) == (
        result.stdout,
        "/terms",
        200,
    )


def test_log_masks_tokens_and_phone_numbers():
    record = json.loads(run_script(LOG_SECRETS_SCRIPT).stderr)

    assert record["event"] == "Bearer [token]"
    assert record["exception"] == "ValueError: Key (phone)=(+******0001) exists"
