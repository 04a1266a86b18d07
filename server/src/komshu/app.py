from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import APIRouter, FastAPI

from komshu.accounts.router import router as accounts_router
from komshu.auth.jobs import jobs as auth_jobs
from komshu.auth.router import router as auth_router
from komshu.chat.router import router as chat_router
from komshu.core.context import AppContext
from komshu.core.database import Database
from komshu.core.error_handlers import add_error_handlers
from komshu.core.errors import ErrorResponse
from komshu.core.health import router as health_router
from komshu.core.jobs import JobRegistry
from komshu.core.settings import Settings
from komshu.core.worker import jobs as worker_jobs
from komshu.core.worker import run_worker
from komshu.discovery.router import router as discovery_router
from komshu.integrations.adapters import Adapters
from komshu.listings.router import router as listings_router
from komshu.matching.jobs import jobs as matching_jobs
from komshu.matching.router import router as matching_router
from komshu.media.jobs import jobs as media_jobs
from komshu.media.router import router as media_router
from komshu.meetups.jobs import jobs as meetups_jobs
from komshu.meetups.router import router as meetups_router
from komshu.moderation.jobs import jobs as moderation_jobs
from komshu.moderation.router import router as moderation_router
from komshu.notifications.jobs import jobs as notifications_jobs
from komshu.notifications.router import router as notifications_router
from komshu.offers.jobs import jobs as offers_jobs
from komshu.offers.router import router as offers_router
from komshu.openapi import add_event_schemas
from komshu.realtime.router import router as realtime_router
from komshu.reviews.router import router as reviews_router
from komshu.sharing.router import router as sharing_router
from komshu.users.router import router as users_router
from komshu.workflows.listing_activation import jobs as listing_activation_jobs

MAX_BODY_BYTES = 64 * 1024

# Discovery precedes listings, so that /listings/map is not read as /listings/{listing_id}.
ROUTERS = (
    discovery_router,
    media_router,
    listings_router,
    auth_router,
    users_router,
    accounts_router,
    notifications_router,
    chat_router,
    realtime_router,
    offers_router,
    reviews_router,
    matching_router,
    meetups_router,
    sharing_router,
    moderation_router,
    health_router,
)
JOB_REGISTRIES = (
    worker_jobs,
    auth_jobs,
    media_jobs,
    notifications_jobs,
    offers_jobs,
    matching_jobs,
    meetups_jobs,
    moderation_jobs,
    listing_activation_jobs,
)


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = FastAPI(
        title="Komshu",
        version=version("komshu"),
        lifespan=run_background_services,
        generate_unique_id_function=lambda route: route.name,
        docs=None,
        # Unless turned off, FastAPI looks for OpenTelemetry providers on every request.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    app.state.context = AppContext(settings=settings, adapters=adapters, database=Database(settings))
    app.include_router(build_api_router())
    add_error_handlers(app)
    add_event_schemas(app)
    return app


def build_api_router() -> APIRouter:
    api_router = APIRouter(
        max_body_size=MAX_BODY_BYTES,
        responses={"default": {"model": ErrorResponse, "description": "A refusal or failure"}},
    )
    for router in ROUTERS:
        api_router.include_router(router)
    return api_router


def build_job_registry() -> JobRegistry:
    registry = JobRegistry()
    for domain_registry in JOB_REGISTRIES:
        registry.include(domain_registry)
    return registry


@asynccontextmanager
async def run_background_services(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    async with run_worker(context, build_job_registry()):
        yield
    await context.database.dispose()
