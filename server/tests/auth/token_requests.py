async def refresh_tokens(client, refresh_token):
    return await client.post("/auth/refresh", json={"refreshToken": refresh_token})


async def sign_out(client, account):
    return await client.post("/auth/sign-out", json={"refreshToken": account.tokens.refresh_token})
