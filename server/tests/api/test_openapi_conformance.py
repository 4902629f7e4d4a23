import asyncio
import json
import subprocess
import sys

import pytest

from tests.factories.catalogue import create_medicine
from tests.factories.feed import create_post
from tests.factories.stock import create_stockist

SCHEMATHESIS_COMMAND = [
    sys.executable,
    "-m",
    "schemathesis.cli",
    "run",
    "openapi.json",
    "--seed=1",
    "--max-examples=15",
    "--phases=examples,fuzzing",
    "--checks=not_a_server_error,status_code_conformance,response_schema_conformance",
    "--suppress-health-check=all",
    # It would end the login that the other operations need.
    "--exclude-operation-id=delete_account",
]


@pytest.mark.parametrize(
    ("role", "path_filter"),
    [("member", "--exclude-path-regex"), ("operator", "--include-path-regex")],
)
async def test_generated_requests_get_only_declared_responses(
    live_server, session, member, operator, tmp_path, role, path_filter
):
    await create_stockist(session, await create_medicine(session))
    await create_post(session, member)
    account = {"member": member, "operator": operator}[role]
    (tmp_path / "openapi.json").write_text(json.dumps(live_server.app.openapi()))
    command = [
        *SCHEMATHESIS_COMMAND,
        f"--url={live_server.client.base_url}",
        f"--header=Authorization: {account.headers['Authorization']}",
        f"{path_filter}=^/operator",
    ]

    result = await asyncio.to_thread(
        subprocess.run, command, cwd=tmp_path, capture_output=True, text=True
    )

    assert result.returncode == 0, result.stdout + result.stderr
