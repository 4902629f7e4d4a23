from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from dawakosh.cities.models import City
from dawakosh.cities.schemas import CityInput, OperatorCityOutput
from dawakosh.core.errors import ConflictError, NotFoundError
from dawakosh.core.pagination import PageRequest, fetch_page
from dawakosh.core.schemas import Page


async def get_city(session: AsyncSession, city_id: UUID) -> City:
    city = await session.get(City, city_id)
    if city is None:
        raise NotFoundError("This city is not in the list.")
    return city


async def list_cities(
    session: AsyncSession, query: str, page_request: PageRequest
) -> Page[OperatorCityOutput]:
    """List cities with a word of the name or an alias that starts with `query`.

    Cities whose own name starts with `query` come first.
    """
    prefix = " ".join(query.split())
    all_names = func.concat(" ", City.name, " ", func.array_to_string(City.aliases, " "))
    is_secondary_match = ~City.name.istartswith(prefix, autoescape=True)
    return await fetch_page(
        session,
        select(City).where(all_names.icontains(f" {prefix}", autoescape=True)),
        page_request,
        sort_columns=[is_secondary_match, City.name, City.state],
        build_item=OperatorCityOutput.model_validate,
    )


async def save_city(session: AsyncSession, city: City, details: CityInput) -> City:
    """Store `details` in a new or existing `city`."""
    city.name = details.name
    city.state = details.state
    city.aliases = details.aliases
    session.add(city)
    try:
        await session.flush()
    except IntegrityError as error:
        raise ConflictError(f"{details.name}, {details.state} is already in the list.") from error
    return city
