from tests.factories.spreadsheets import build_csv


async def upload_file(client, account, content):
    files = {"file": ("stock.xls", content)}
    return await client.post("/me/stock/import-preview", files=files, headers=account.headers)


async def preview_text(client, account, text):
    response = await upload_file(client, account, build_csv([["Item"], [text]]))
    return response.raise_for_status().json()["rows"][0]


def get_candidate_names(row):
    return [candidate["name"] for candidate in row["candidates"]]
