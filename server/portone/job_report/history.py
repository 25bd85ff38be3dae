"""The sections of the job report that say what happened and when."""

from reportlab.platypus import CondPageBreak, Flowable, HRFlowable

from portone.files.models import FileKind
from portone.job_report import theme
from portone.job_report.blocks import (
    MIN_SECTION_HEIGHT,
    Cell,
    build_field,
    build_header,
    build_multiline_text,
    build_panel,
    build_photo_rows,
    build_section,
    build_table,
    build_text,
    build_unbroken_section,
)
from portone.job_report.content import EVENT_TEMPLATES, AcknowledgedDuvri, JobReportContent, OfferEvent, Thumbnails
from portone.job_report.formats import format_date_time, format_seconds
from portone.jobs.models import JobEventKind
from portone.updates.schemas import PROGRESS_LABELS, Update
from portone.visits.duration import MAX_VISIT_HOURS
from portone.visits.schemas import Visit


def build_event_row(event: OfferEvent) -> list[Cell]:
    reasons = {JobEventKind.DECLINED: event.decline_reason, JobEventKind.CANCELLED: event.cancel_reason}
    description = [build_text(EVENT_TEMPLATES[event.kind].format(supplier=event.supplier_label))]
    if reason := reasons.get(event.kind):
        description.append(build_text(f"Reason: {reason}", theme.MUTED))
    return [build_text(format_date_time(event.created_at)), description]


def build_timeline_section(events: list[OfferEvent]) -> list[Flowable]:
    rows = [build_event_row(event) for event in events]
    return build_section("Offer timeline", [build_table(build_header("When", "What happened"), rows, [1, 3])])


def build_duvri_panel(duvri: AcknowledgedDuvri) -> Flowable:
    rows: list[list[Cell]] = [
        [
            build_field("Document", duvri.file_name),
            build_field("Version of", format_date_time(duvri.uploaded_at)),
            build_field("Acknowledged by the supplier", format_date_time(duvri.ack_at)),
        ],
        [build_field("SHA-256", duvri.sha256, theme.BODY), [], []],
    ]
    return build_panel(rows, [1, 1, 1], theme.SURFACE, ("SPAN", (0, 1), (-1, 1)))


def build_duvri_section(content: JobReportContent) -> list[Flowable]:
    panels = [build_duvri_panel(duvri) for duvri in content.acknowledged_duvris]
    current = content.job.duvri
    if current and current.ack_at is None:
        message = f"The supplier has not acknowledged the version of {format_date_time(current.uploaded_at)}."
        panels.append(build_text(message, theme.WARNING_NOTE))
    return build_unbroken_section(
        "DUVRI", panels or [build_text("No DUVRI was acknowledged for this job.", theme.MUTED)]
    )


def build_visit_row(visit: Visit) -> list[Cell]:
    flags = {
        f"Closed automatically after {MAX_VISIT_HOURS} hours": visit.auto_closed,
        "Closed when the job was cancelled": visit.closed_by_cancellation,
        "No DUVRI on file": not visit.duvri_on_file,
    }
    return [
        build_text(format_date_time(visit.check_in_at)),
        build_text(format_date_time(visit.check_out_at) if visit.check_out_at else "On site"),
        [build_text(remark, theme.CAPTION_WARNING) for remark, is_set in flags.items() if is_set],
        [] if visit.duration_seconds is None else build_text(format_seconds(visit.duration_seconds), theme.BODY_RIGHT),
    ]


def build_visits_section(content: JobReportContent) -> list[Flowable]:
    header = build_header("Check-in", "Check-out", "Remarks", "Duration", right_aligned_count=1)
    rows = [build_visit_row(visit) for visit in content.visits]
    if len(rows) > 1:
        total = build_text(format_seconds(content.job.visits.total_seconds), theme.STRONG_RIGHT)
        rows.append([build_text("Time on site", theme.STRONG), [], [], total])
    table = [build_table(header, rows, [3, 3, 4, 2])] if rows else []
    return build_section("Visits", table, "No visits were recorded.")


def build_update(update: Update, thumbnails: Thumbnails) -> list[Flowable]:
    photos = [thumbnails[file.file_key] for file in update.attachments if file.kind == FileKind.PHOTO]
    document_names = [file.file_name for file in update.attachments if file.kind == FileKind.DOCUMENT]
    return [
        build_text(f"{PROGRESS_LABELS[update.status]} · {format_date_time(update.created_at)}", theme.STRONG),
        *([build_multiline_text(update.note)] if update.note else []),
        *(build_text(f"Document: {name}", theme.MUTED) for name in document_names),
        *build_photo_rows(photos),
    ]


def build_updates_section(updates: list[Update], thumbnails: Thumbnails) -> list[Flowable]:
    flowables: list[Flowable] = []
    for update in updates:
        if flowables:
            divider = HRFlowable(width="100%", thickness=0.5, color=theme.DIVIDER, spaceBefore=10, spaceAfter=8)
            flowables += [divider, CondPageBreak(MIN_SECTION_HEIGHT)]
        flowables += build_update(update, thumbnails)
    return build_section("Updates", flowables, "No updates were posted.")
