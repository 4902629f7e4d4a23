"""The interactive OpenAPI page, which is the operators' console."""

from fastapi import FastAPI
from fastapi_swagger import patch_fastapi

API_DESCRIPTION = """
To sign in, send `POST /auth/otp/request` with your mobile number, then `POST /auth/otp/verify` with
the code. Press **Authorize** and paste the `accessToken`. It lasts 15 minutes;
`POST /auth/refresh` renews it.

A list is `{items, nextCursor}`. An error is `{code, message}`, with `fields` on 422 and
`retryAfter` on 429.
"""

# Tags that are listed here come first on the page.
OPENAPI_TAGS = [
    {"name": "Sign-in", "description": "Members and operators sign in by OTP."},
    {"name": "Operator: licences", "description": "Verify, reject or revoke firms."},
    {"name": "Operator: reports", "description": "Review reported posts and comments."},
    {"name": "Operator: deletion requests", "description": "Requests from the public page."},
    {"name": "Operator: catalogue", "description": "Medicines, companies and file imports."},
    {"name": "Operator: cities", "description": "The list that firms choose from."},
    {"name": "Operator: audit log", "description": "Every write by an operator."},
]


def add_console(app: FastAPI) -> None:
    """Serve /docs with assets from this server instead of a CDN."""
    patch_fastapi(
        app,
        redirect_from_root_to_docs=False,
        title=app.title,
        # By default Swagger UI sends the document's URL to a hosted validator.
        swagger_ui_parameters={"validatorUrl": None, "tryItOutEnabled": True},
    )
