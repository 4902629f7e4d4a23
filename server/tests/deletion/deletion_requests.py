async def submit_page(client, step, phone, **fields):
    return await client.post("/delete-account", data={"step": step, "phone": phone} | fields)


async def file_confirmed_request(client, otp_outbox, phone):
    await submit_page(client, "send_code", phone)
    return await submit_page(client, "confirm_code", phone, code=otp_outbox.last_code)


async def file_unconfirmed_request(client, phone):
    return await submit_page(client, "lost_sim", phone, contact="meera@example.com")


async def list_requests(client, operator):
    response = await client.get("/operator/deletion-requests", headers=operator.headers)
    return response.json()["items"]


async def has_account(client, account):
    return (await client.get("/me", headers=account.headers)).is_success
