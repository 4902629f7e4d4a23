from uuid import UUID

from dawakosh.audit.dependencies import AuditLog
from dawakosh.auth.dependencies import create_operator_router
from dawakosh.cities import service
from dawakosh.cities.models import City
from dawakosh.cities.schemas import CityInput, OperatorCityOutput
from dawakosh.core.dependencies import FilterQuery, PageQuery, Transaction
from dawakosh.core.error_responses import declare_errors
from dawakosh.core.schemas import Page

router = create_operator_router("cities")


@router.get("/cities", summary="List cities with their aliases")
async def list_cities_with_aliases(
    page_request: PageQuery, session: Transaction, query: FilterQuery = ""
) -> Page[OperatorCityOutput]:
    return await service.list_cities(session, query, page_request)


@router.post("/cities", summary="Add a city", status_code=201, responses=declare_errors(409))
async def create_city(
    body: CityInput, session: Transaction, audit_log: AuditLog
) -> OperatorCityOutput:
    city = await service.save_city(session, City(), body)
    audit_log.record_action("city.created", target_id=city.id, details=body.model_dump())
    return OperatorCityOutput.model_validate(city)


@router.put("/cities/{city_id}", summary="Edit a city", responses=declare_errors(404, 409))
async def update_city(
    city_id: UUID, body: CityInput, session: Transaction, audit_log: AuditLog
) -> OperatorCityOutput:
    city = await service.save_city(session, await service.get_city(session, city_id), body)
    audit_log.record_action("city.updated", target_id=city.id, details=body.model_dump())
    return OperatorCityOutput.model_validate(city)
