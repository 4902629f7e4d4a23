"""Prints the OpenAPI document."""

import json

from dev.main import app

if __name__ == "__main__":
    print(json.dumps(app.openapi(), indent=2))
