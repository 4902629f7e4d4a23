def build_profile(account, **firm_changes):
    """Build a PUT /me body that repeats the firm of `account`, with `firm_changes` applied."""
    firm = account.firm
    stored_firm = {
        "name": firm.name,
        "type": firm.type,
        "address": firm.address,
        "area": firm.area,
        "cityId": str(firm.city_id),
        "pin": firm.pin,
        "licenceNumbers": firm.licence_numbers,
    }
    return {"name": account.user.name, "consent": True, "firm": stored_firm | firm_changes}


async def edit_firm(client, account, **firm_changes):
    body = build_profile(account, **firm_changes)
    return await client.put("/me", json=body, headers=account.headers)


async def get_own_firm(client, account):
    return (await client.get("/me", headers=account.headers)).json()["firm"]


async def block_firm(client, account, blocked_account):
    path = f"/me/blocked-firms/{blocked_account.firm.id}"
    (await client.put(path, headers=account.headers)).raise_for_status()
