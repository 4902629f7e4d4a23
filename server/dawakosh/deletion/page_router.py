"""The public deletion page: plain HTML forms that work without JavaScript."""

from dataclasses import dataclass
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Form
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from dawakosh.auth import otp
from dawakosh.auth.dependencies import ClientAddress
from dawakosh.auth.schemas import OtpRequestInput
from dawakosh.core.dependencies import Context, Now, Transaction
from dawakosh.core.error_handlers import get_field_message
from dawakosh.core.errors import ApiError
from dawakosh.deletion import service
from dawakosh.deletion.schemas import DeletionFormInput, LostSimInput
from dawakosh.pages.rendering import render_page

FORM_TEMPLATE = "delete_account.html"
CODE_TEMPLATE = "delete_account_code.html"
RECEIPT_TEMPLATE = "delete_account_receipt.html"

router = APIRouter(include_in_schema=False)


@dataclass(frozen=True)
class Submission:
    """One submitted form with the dependencies that its steps need."""

    form: Annotated[DeletionFormInput, Form()]
    client_address: ClientAddress
    session: Transaction
    context: Context
    now: Now

    def render_page(
        self, template_name: str, status: int = HTTPStatus.OK, **variables: object
    ) -> HTMLResponse:
        return render_page(
            template_name, self.context.settings, status, form=self.form, **variables
        )


@router.get("/delete-account")
async def show_deletion_page(context: Context) -> HTMLResponse:
    return render_page(FORM_TEMPLATE, context.settings, form=DeletionFormInput(step="send_code"))


@router.post("/delete-account")
async def submit_deletion_page(submission: Annotated[Submission, Depends()]) -> HTMLResponse:
    try:
        return await STEP_HANDLERS[submission.form.step](submission)
    except ValidationError as error:
        errors = {details["loc"][0]: get_field_message(details) for details in error.errors()}
        return submission.render_page(FORM_TEMPLATE, HTTPStatus.UNPROCESSABLE_ENTITY, errors=errors)
    except ApiError as error:
        await submission.session.rollback()
        # A reload of the code page repeats the request, and the first code is still valid.
        template_name = CODE_TEMPLATE if error.code == "resend_too_soon" else FORM_TEMPLATE
        return submission.render_page(template_name, error.status, refusal=error.message)


async def _send_code(submission: Submission) -> HTMLResponse:
    await otp.send_otp(
        submission.session,
        submission.context.settings,
        submission.context.services,
        phone=OtpRequestInput(phone=submission.form.phone).phone,
        client_address=submission.client_address,
        now=submission.now,
    )
    return submission.render_page(CODE_TEMPLATE)


async def _confirm_code(submission: Submission) -> HTMLResponse:
    phone = OtpRequestInput(phone=submission.form.phone).phone
    code = "".join(submission.form.code.split())
    refusal = await otp.consume_otp(
        submission.session, submission.context.settings, phone=phone, code=code, now=submission.now
    )
    if refusal:
        return submission.render_page(
            CODE_TEMPLATE, refusal.status, errors={"code": refusal.message}
        )

    await service.file_confirmed_request(submission.session, phone, submission.now)
    return submission.render_page(RECEIPT_TEMPLATE)


async def _report_lost_sim(submission: Submission) -> HTMLResponse:
    await service.file_unconfirmed_request(
        submission.session,
        submission.context.settings,
        LostSimInput(phone=submission.form.phone, contact=submission.form.contact),
        submission.client_address,
        submission.now,
    )
    return submission.render_page(RECEIPT_TEMPLATE)


STEP_HANDLERS = {
    "send_code": _send_code,
    "confirm_code": _confirm_code,
    "lost_sim": _report_lost_sim,
}
