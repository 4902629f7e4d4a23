PHONE = "+919000000001"
WRONG_CODE = "000000"


async def request_code(client, phone=PHONE):
    return await client.post("/auth/otp/request", json={"phone": phone})


async def verify_code(client, code, phone=PHONE):
    return await client.post("/auth/otp/verify", json={"phone": phone, "code": code})


async def submit_wrong_codes(client, count):
    return [await verify_code(client, WRONG_CODE) for _ in range(count)]
