"""The sections of the job report that list the work report's lines and the final statement."""

from decimal import Decimal

from reportlab.platypus import Flowable, Spacer

from portone.core.formats import format_euros
from portone.job_report import theme
from portone.job_report.blocks import (
    Cell,
    build_header,
    build_multiline_text,
    build_panel,
    build_section,
    build_table,
    build_text,
    build_unbroken_section,
)
from portone.job_report.formats import format_date, format_date_time, format_hours, format_number, format_seconds
from portone.jobs.models import JobStatus
from portone.reports.models import LineKind
from portone.reports.schemas import Report, ReportLine
from portone.statements.models import StatementState
from portone.statements.schemas import Statement


def build_amount(cents: int | None, *, is_total: bool = False) -> Flowable:
    return build_text(format_euros(cents or 0), theme.STRONG_RIGHT if is_total else theme.BODY_RIGHT)


def build_labour_table(lines: list[ReportLine], labour_hours: Decimal) -> Flowable:
    rows: list[list[Cell]] = [
        [
            build_text(format_date(line.date)),
            build_text(line.description or "Labour"),
            build_text(format_hours(line.hours or Decimal(0)), theme.BODY_RIGHT),
        ]
        for line in sorted(lines, key=lambda line: line.date)
    ]
    rows.append(
        [build_text("Total hours", theme.STRONG), [], build_text(format_hours(labour_hours), theme.STRONG_RIGHT)]
    )
    return build_table(build_header("Date", "Work", "Hours", right_aligned_count=1), rows, [3, 7, 2])


def build_materials_table(lines: list[ReportLine], materials_cents: int) -> Flowable:
    header = build_header("Material", "Quantity", "Unit price", "Amount", right_aligned_count=3)
    rows: list[list[Cell]] = [
        [
            build_text(line.description or ""),
            build_text(f"{format_number(line.quantity or Decimal(0))} {line.unit}", theme.BODY_RIGHT),
            build_amount(line.unit_price_cents),
            build_amount(line.total_cents),
        ]
        for line in lines
    ]
    rows.append([build_text("Total materials", theme.STRONG), [], [], build_amount(materials_cents, is_total=True)])
    return build_table(header, rows, [9, 4, 3.5, 4.5])


def build_report_section(report: Report) -> list[Flowable]:
    labour_lines = [line for line in report.lines if line.kind == LineKind.LABOUR]
    material_lines = [line for line in report.lines if line.kind == LineKind.MATERIAL]
    tables: list[Flowable] = []
    if labour_lines:
        tables.append(build_labour_table(labour_lines, report.labour_hours))
    if labour_lines and material_lines:
        tables.append(Spacer(0, 12))
    if material_lines:
        tables.append(build_materials_table(material_lines, report.materials_cents))
    return build_section("Work report", tables, "No hours or materials were recorded.")


def build_labour_row(statement: Statement) -> list[Cell]:
    scanned_time = f"{format_seconds(statement.scanned_seconds)} scanned on site"
    return [
        [
            build_text(f"Labour: {format_hours(statement.labour_hours)} × {format_euros(statement.labour_rate_cents)}"),
            build_text(
                f"{scanned_time}, which differs from the billed time by more than an hour", theme.CAPTION_WARNING
            )
            if statement.hours_differ
            else build_text(scanned_time, theme.CAPTION),
        ],
        build_amount(statement.labour_cents),
    ]


def describe_decision(statement: Statement, job_status: JobStatus) -> str:
    submitted = f"Submitted {format_date_time(statement.submitted_at)}."
    if statement.decided_at:
        return f"{submitted} {statement.state.capitalize()} {format_date_time(statement.decided_at)}."
    if job_status == JobStatus.CANCELLED:
        return f"{submitted} The job was cancelled before approval."
    return f"{submitted} Not approved yet."


def build_statement_body(statement: Statement, job_status: JobStatus) -> list[Flowable]:
    decision = describe_decision(statement, job_status)
    # The work report may have changed since a return, so a returned breakdown would contradict the lines above it.
    if statement.state == StatementState.RETURNED:
        return [build_text(f"{decision} No new statement has been submitted.", theme.MUTED)]
    rows: list[list[Cell]] = [
        build_labour_row(statement),
        [build_text("Materials"), build_amount(statement.materials_cents)],
    ]
    for line in statement.extra_lines:
        rows.append([build_text(line.description), build_amount(line.amount_cents)])
    total: list[Cell] = [
        build_text("Total", theme.TOTAL_LABEL),
        build_text(format_euros(statement.total_cents), theme.TOTAL_FIGURE),
    ]
    total_panel = build_panel([total], [1, 3], theme.PRIMARY_DARK, ("VALIGN", (0, 0), (-1, -1), "MIDDLE"))
    flowables = [
        build_table(build_header("Item", "Amount", right_aligned_count=1), rows, [3, 1]),
        total_panel,
        Spacer(0, 6),
        build_text(f"{decision} This is not a tax invoice.", theme.CAPTION),
    ]
    if statement.notes:
        flowables += [Spacer(0, 10), build_text("Supplier’s notes", theme.LABEL), build_multiline_text(statement.notes)]
    return flowables


def build_statement_section(statement: Statement | None, job_status: JobStatus) -> list[Flowable]:
    if statement is None:
        return build_section("Final statement", [], "No final statement was submitted.")
    return build_unbroken_section("Final statement", build_statement_body(statement, job_status))
