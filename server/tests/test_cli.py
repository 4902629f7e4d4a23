async def test_create_operator_grants_role(client, member, run_command):
    await run_command("create-operator", member.user.phone)

    assert (await client.get("/me", headers=member.headers)).json()["role"] == "operator"


async def test_create_operator_refuses_invalid_number(run_command):
    assert "10-digit" in (await run_command("create-operator", "12345")).output


async def test_missing_database_url_is_named(run_command):
    result = await run_command("import-cities", database_url=None)

    assert "Set DATABASE_URL" in result.output
