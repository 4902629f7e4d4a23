"""The privacy policy, the terms and the support contact."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from dawakosh.auth.dependencies import create_member_router
from dawakosh.core.dependencies import Context
from dawakosh.pages.rendering import render_page
from dawakosh.pages.schemas import SupportOutput

router = create_member_router("Support")
page_router = APIRouter(include_in_schema=False)


@router.get("/support", summary="Get the operating entity and its support contact")
async def get_support_contact(context: Context) -> SupportOutput:
    return SupportOutput.from_settings(context.settings)


@page_router.get("/privacy")
async def show_privacy_policy(context: Context) -> HTMLResponse:
    return render_page("privacy.html", context.settings)


@page_router.get("/terms")
async def show_terms(context: Context) -> HTMLResponse:
    return render_page("terms.html", context.settings)
