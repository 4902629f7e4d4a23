from http import HTTPStatus

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader

from dawakosh.core.phone_numbers import format_phone_number
from dawakosh.core.settings import ApiSettings
from dawakosh.pages.schemas import SupportOutput

CONTENT_SECURITY_POLICY = "default-src 'self'; script-src 'none'; frame-ancestors 'none'"

environment = Environment(loader=PackageLoader("dawakosh.pages"), autoescape=True)
environment.filters["format_phone_number"] = format_phone_number


def render_page(
    template_name: str, settings: ApiSettings, status: int = HTTPStatus.OK, **variables: object
) -> HTMLResponse:
    defaults = {"support": SupportOutput.from_settings(settings), "errors": {}}
    html = environment.get_template(template_name).render(defaults | variables)
    return HTMLResponse(html, status, {"Content-Security-Policy": CONTENT_SECURITY_POLICY})
