from http import HTTPStatus

from dawakosh.core.errors import InvalidInputError

UNSUPPORTED_FORMAT_MESSAGE = (
    "This file cannot be read as a spreadsheet. Export it as Excel or CSV and try again."
)


class SpreadsheetError(InvalidInputError):
    code = "invalid_spreadsheet"

    def __init__(self, message: str) -> None:
        super().__init__(message, field="file")


class SpreadsheetTooLargeError(SpreadsheetError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "payload_too_large"
