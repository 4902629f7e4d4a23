from dawakosh.auth.dependencies import create_member_router
from dawakosh.cities import service
from dawakosh.cities.schemas import CityOutput, OperatorCityOutput
from dawakosh.core.dependencies import FilterQuery, PageQuery, Transaction
from dawakosh.core.schemas import Page

router = create_member_router("Cities")


@router.get("/cities", summary="Find cities by name or alias", response_model=Page[CityOutput])
async def list_cities(
    page_request: PageQuery, session: Transaction, query: FilterQuery = ""
) -> Page[OperatorCityOutput]:
    return await service.list_cities(session, query, page_request)
