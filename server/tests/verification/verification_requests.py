async def send_verification(client, operator, account, reject_reason=None):
    """Verify the firm of `account`, or reject it if there is a `reject_reason`."""
    body = {
        "verification": "verified" if reject_reason is None else "rejected",
        "rejectReason": reject_reason,
        "updatedAt": account.firm.updated_at.isoformat(),
    }
    path = f"/operator/firms/{account.firm.id}/verification"
    return await client.put(path, json=body, headers=operator.headers)


async def decide_verification(client, operator, account, reject_reason=None):
    (await send_verification(client, operator, account, reject_reason)).raise_for_status()
