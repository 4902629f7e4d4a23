"""Every router of the API."""

from dawakosh.audit.operator_router import router as audit_operator_router
from dawakosh.auth.router import router as auth_router
from dawakosh.catalogue.router import router as catalogue_router
from dawakosh.catalogue_maintenance.operator_router import router as catalogue_operator_router
from dawakosh.cities.operator_router import router as cities_operator_router
from dawakosh.cities.router import router as cities_router
from dawakosh.core.health import router as health_router
from dawakosh.deletion.operator_router import router as deletion_operator_router
from dawakosh.deletion.page_router import router as deletion_page_router
from dawakosh.deletion.router import router as deletion_router
from dawakosh.feed.operator_router import router as feed_operator_router
from dawakosh.feed.router import router as feed_router
from dawakosh.firms.router import router as firms_router
from dawakosh.notifications.router import router as notifications_router
from dawakosh.pages.router import page_router
from dawakosh.pages.router import router as support_router
from dawakosh.realtime.router import router as realtime_router
from dawakosh.search.router import router as search_router
from dawakosh.stock.router import router as stock_router
from dawakosh.stock_import.router import router as stock_import_router
from dawakosh.substitutes.router import router as substitutes_router
from dawakosh.verification.operator_router import router as verification_operator_router

ROUTERS = [
    auth_router,
    search_router,
    substitutes_router,
    catalogue_router,
    stock_router,
    stock_import_router,
    firms_router,
    cities_router,
    feed_router,
    notifications_router,
    realtime_router,
    deletion_router,
    deletion_page_router,
    page_router,
    support_router,
    health_router,
    verification_operator_router,
    feed_operator_router,
    deletion_operator_router,
    catalogue_operator_router,
    cities_operator_router,
    audit_operator_router,
]
