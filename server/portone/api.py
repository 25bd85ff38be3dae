from fastapi import FastAPI

from portone.accounts.router import router as accounts_router
from portone.buildings.router import router as buildings_router
from portone.core.health import router as health_router
from portone.core.schemas import ErrorBody
from portone.duvri.router import router as duvri_router
from portone.events.router import router as events_router
from portone.files.router import router as files_router
from portone.job_report.router import router as job_report_router
from portone.jobs.router import router as jobs_router
from portone.reports.router import router as reports_router
from portone.statements.router import router as statements_router
from portone.suppliers.router import router as suppliers_router
from portone.updates.router import router as updates_router
from portone.visits.router import router as visits_router

# Requests are matched in this order, so the busiest routes come first.
ROUTERS = (
    jobs_router,
    files_router,
    visits_router,
    updates_router,
    reports_router,
    statements_router,
    job_report_router,
    buildings_router,
    duvri_router,
    suppliers_router,
    accounts_router,
    events_router,
    health_router,
)


def add_routes(app: FastAPI) -> None:
    for router in ROUTERS:
        app.include_router(
            router,
            responses={"default": {"model": ErrorBody, "description": "Refusal or failure"}},
            generate_unique_id_function=lambda route: route.name,
        )
