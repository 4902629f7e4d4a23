"""The test logins. The app's dev tools read the same JSON file."""

import json
from pathlib import Path

_test_logins = json.loads(Path(__file__).with_name("test_logins.json").read_bytes())

FIXED_CODE: str = _test_logins["code"]
PHONE_BY_LOGIN: dict[str, str] = {login["key"]: login["phone"] for login in _test_logins["logins"]}
