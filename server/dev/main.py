"""Development entry point: a fixed sign-in code, no SMS and no broker."""

from dawakosh.app import create_app
from dawakosh.core.services import OtpMessage, Services, get_system_time
from dev.logins import FIXED_CODE
from dev.settings import DevSettings


async def discard_otp(message: OtpMessage) -> None:
    """Send nothing: the developer already knows FIXED_CODE."""


services = Services(
    get_time=get_system_time, generate_otp=lambda: FIXED_CODE, dispatch_otp=discard_otp
)
app = create_app(DevSettings(), services)
