"""The opening of the job report: the building, the parties, the key figures and the damage."""

from reportlab.platypus import Flowable, Spacer

from portone.core.formats import format_euros
from portone.job_report import theme
from portone.job_report.blocks import (
    Cell,
    build_field,
    build_multiline_text,
    build_panel,
    build_photo_rows,
    build_section,
    build_text,
)
from portone.job_report.content import JobReportContent, Thumbnails
from portone.job_report.formats import format_date_time, format_seconds, get_party_name
from portone.jobs.models import JobStatus, Urgency
from portone.jobs.schemas import Job, JobParty

STATUS_LABELS = {
    JobStatus.OFFERED: "Offered",
    JobStatus.ACTIVE: "Active",
    JobStatus.SUBMITTED: "Awaiting approval",
    JobStatus.CLOSED: "Closed",
    JobStatus.DECLINED: "Declined",
    JobStatus.CANCELLED: "Cancelled",
}
TOTAL_LABELS = {JobStatus.SUBMITTED: "Submitted total", JobStatus.CLOSED: "Approved total"}


def build_party_field(label: str, party: JobParty) -> Cell:
    return build_field(label, get_party_name(party), detail=party.display_name if party.company else None)


def build_total_field(job: Job) -> Cell:
    if job.statement and job.status in TOTAL_LABELS:
        return build_field(TOTAL_LABELS[job.status], format_euros(job.statement.total_cents), theme.FIGURE)
    return build_field("Approved total", "None", theme.FIGURE)


def build_overview(content: JobReportContent) -> list[Flowable]:
    job, building = content.job, content.job.building
    is_urgent = job.urgency == Urgency.URGENT
    figures = [
        build_field("Status", STATUS_LABELS[job.status], theme.FIGURE),
        build_field("Time on site", format_seconds(job.visits.total_seconds), theme.FIGURE),
        build_total_field(job),
    ]
    facts = [
        [
            build_party_field("Supplier", job.supplier),
            build_party_field("Administrator", job.admin),
            build_field("Type of work", job.work_type),
        ],
        [
            build_field("Urgency", job.urgency.capitalize(), theme.STRONG_DANGER if is_urgent else theme.STRONG),
            build_field("Offered", format_date_time(content.offer_events[0].created_at)),
            build_field(STATUS_LABELS[job.status], format_date_time(job.closed_at)) if job.closed_at else [],
        ],
    ]
    return [
        build_text(building.name, theme.TITLE),
        build_text(f"{building.street}, {building.postcode} {building.city} ({building.province})", theme.MUTED),
        Spacer(0, 4),
        build_panel([figures], [1, 1, 1], theme.TINT),
        build_panel(facts, [1, 1, 1], theme.SURFACE),
    ]


def build_damage_section(job: Job, thumbnails: Thumbnails) -> list[Flowable]:
    photo_rows = build_photo_rows([thumbnails[file_key] for file_key in job.file_keys])
    return build_section("Damage", [build_multiline_text(job.damage_description), *photo_rows])
