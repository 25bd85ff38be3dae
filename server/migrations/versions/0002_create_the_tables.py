"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "outbox",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("message_id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("channel", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("job_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox")),
    )
    op.create_index(
        op.f("ix_outbox_channel_next_attempt_at_id"), "outbox", ["channel", "next_attempt_at", "id"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_uid", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("normalized_email", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("company", sa.Text(), nullable=True),
        sa.Column("trade", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("notifications_enabled", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("unavailable_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_uid", name=op.f("uq_users_auth_uid")),
    )
    op.create_index(op.f("ix_users_normalized_email"), "users", ["normalized_email"], unique=False)
    op.create_table(
        "buildings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("admin_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("street", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("postcode", sa.Text(), nullable=False),
        sa.Column("province", sa.Text(), nullable=False),
        sa.Column("access_notes", sa.Text(), nullable=True),
        sa.Column("qr_token", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "fold_text(coalesce(name, '') || ' ' || coalesce(street, '') || ' ' || coalesce(city, '') || ' ' || coalesce(postcode, '') || ' ' || coalesce(province, ''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["admin_id"], ["users.id"], name=op.f("fk_buildings_admin_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_buildings")),
        sa.UniqueConstraint("qr_token", name=op.f("uq_buildings_qr_token")),
    )
    op.create_index(
        op.f("ix_buildings_admin_id_last_used_at_id"), "buildings", ["admin_id", "last_used_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_buildings_admin_id_search_text_id"), "buildings", ["admin_id", "search_text", "id"], unique=False
    )
    op.create_table(
        "files",
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_files_owner_id")),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_files")),
    )
    op.create_index(op.f("ix_files_owner_id_created_at"), "files", ["owner_id", "created_at"], unique=False)
    op.create_table(
        "invitations",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("admin_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["admin_id"], ["users.id"], name=op.f("fk_invitations_admin_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitations")),
    )
    op.create_index(op.f("ix_invitations_admin_id_created_at"), "invitations", ["admin_id", "created_at"], unique=False)
    op.create_table(
        "links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("admin_id", sa.Uuid(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=True),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("normalized_email", sa.Text(), nullable=False),
        sa.Column("trade", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["admin_id"], ["users.id"], name=op.f("fk_links_admin_id")),
        sa.ForeignKeyConstraint(["supplier_id"], ["users.id"], name=op.f("fk_links_supplier_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_links")),
        sa.UniqueConstraint("admin_id", "supplier_id", name=op.f("uq_links_admin_id_supplier_id")),
        sa.UniqueConstraint("normalized_email", "admin_id", name=op.f("uq_links_normalized_email_admin_id")),
    )
    op.create_index(op.f("ix_links_supplier_id"), "links", ["supplier_id"], unique=False)
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_push_token"), "sessions", ["push_token"], unique=False)
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "duvri_versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("file_key", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("current", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["building_id"], ["buildings.id"], name=op.f("fk_duvri_versions_building_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["file_key"], ["files.key"], name=op.f("fk_duvri_versions_file_key")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_duvri_versions")),
        sa.UniqueConstraint("file_key", "building_id", name=op.f("uq_duvri_versions_file_key_building_id")),
    )
    op.create_index(
        op.f("ix_duvri_versions_building_id_uploaded_at_id"),
        "duvri_versions",
        ["building_id", "uploaded_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_duvri_versions_current", "duvri_versions", ["building_id"], unique=True, postgresql_where=sa.text("current")
    )
    op.create_table(
        "jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("admin_id", sa.Uuid(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("attempt", sa.Integer(), nullable=False),
        sa.Column("previous_job_id", sa.Uuid(), nullable=True),
        sa.Column("is_latest", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("work_type", sa.Text(), nullable=False),
        sa.Column("damage_description", sa.Text(), nullable=False),
        sa.Column("urgency", sa.Text(), nullable=False),
        sa.Column("admin_notes", sa.Text(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("decline_reason", sa.Text(), nullable=True),
        sa.Column("cancel_cause", sa.Text(), nullable=True),
        sa.Column("cancel_reason", sa.Text(), nullable=True),
        sa.Column("return_comment", sa.Text(), nullable=True),
        sa.Column("report_revision", sa.Integer(), server_default="0", nullable=False),
        sa.Column("fallback_supplier_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
        sa.Column("offer_timeout_minutes", sa.Integer(), nullable=True),
        sa.Column("offer_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminder_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("unanswered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("declined_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("arrival_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("building_name", sa.Text(), nullable=False),
        sa.Column("street", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("postcode", sa.Text(), nullable=False),
        sa.Column("province", sa.Text(), nullable=False),
        sa.Column("supplier_name", sa.Text(), nullable=False),
        sa.Column("supplier_company", sa.Text(), nullable=True),
        sa.Column("admin_name", sa.Text(), nullable=False),
        sa.Column("admin_company", sa.Text(), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "fold_text(coalesce(number::text, '') || ' ' || coalesce(building_name, '') || ' ' || coalesce(street, '') || ' ' || coalesce(city, '') || ' ' || coalesce(work_type, '') || ' ' || coalesce(supplier_name, '') || ' ' || coalesce(supplier_company, '') || ' ' || coalesce(coalesce(admin_company, admin_name), '') || ' ' || coalesce(damage_description, ''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "search_prefixes",
            postgresql.ARRAY(sa.Text()),
            sa.Computed(
                "extract_word_prefixes(fold_text(coalesce(number::text, '') || ' ' || coalesce(building_name, '') || ' ' || coalesce(street, '') || ' ' || coalesce(city, '') || ' ' || coalesce(work_type, '') || ' ' || coalesce(supplier_name, '') || ' ' || coalesce(supplier_company, '') || ' ' || coalesce(coalesce(admin_company, admin_name), '') || ' ' || coalesce(damage_description, '')))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["admin_id"], ["users.id"], name=op.f("fk_jobs_admin_id")),
        sa.ForeignKeyConstraint(["building_id"], ["buildings.id"], name=op.f("fk_jobs_building_id")),
        sa.ForeignKeyConstraint(["previous_job_id"], ["jobs.id"], name=op.f("fk_jobs_previous_job_id")),
        sa.ForeignKeyConstraint(["supplier_id"], ["users.id"], name=op.f("fk_jobs_supplier_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
        sa.UniqueConstraint("admin_id", "number", "attempt", name=op.f("uq_jobs_admin_id_number_attempt")),
    )
    op.create_index(op.f("ix_jobs_admin_id_created_at_id"), "jobs", ["admin_id", "created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_jobs_building_id_created_at_id"), "jobs", ["building_id", "created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_jobs_offer_expires_at"),
        "jobs",
        ["offer_expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'offered'"),
    )
    op.create_index(
        "ix_jobs_open_by_building",
        "jobs",
        ["building_id"],
        unique=False,
        postgresql_where=sa.text("status IN ('offered', 'active', 'submitted')"),
    )
    op.create_index(
        "ix_jobs_open_by_supplier",
        "jobs",
        ["supplier_id", "admin_id"],
        unique=False,
        postgresql_where=sa.text("status IN ('offered', 'active', 'submitted')"),
    )
    op.create_index(
        op.f("ix_jobs_reminder_due_at"),
        "jobs",
        ["reminder_due_at"],
        unique=False,
        postgresql_where=sa.text("status = 'offered'"),
    )
    op.create_index(
        "ix_jobs_search",
        "jobs",
        ["admin_id", "supplier_id", "search_prefixes"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_index(
        op.f("ix_jobs_supplier_id_admin_id_created_at_id"),
        "jobs",
        ["supplier_id", "admin_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_jobs_supplier_id_created_at_id"), "jobs", ["supplier_id", "created_at", "id"], unique=False
    )
    op.create_index(
        "ix_jobs_unresolved_by_admin",
        "jobs",
        ["admin_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("is_latest AND status IN ('offered', 'active', 'submitted', 'declined')"),
    )
    op.create_index(
        "uq_jobs_open_in_chain",
        "jobs",
        ["admin_id", "number"],
        unique=True,
        postgresql_where=sa.text("status IN ('offered', 'active', 'submitted')"),
    )
    op.create_table(
        "duvri_acknowledgements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("duvri_version_id", sa.Uuid(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column("ack_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["duvri_version_id"], ["duvri_versions.id"], name=op.f("fk_duvri_acknowledgements_duvri_version_id")
        ),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_duvri_acknowledgements_job_id")),
        sa.ForeignKeyConstraint(["supplier_id"], ["users.id"], name=op.f("fk_duvri_acknowledgements_supplier_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_duvri_acknowledgements")),
        sa.UniqueConstraint(
            "job_id", "duvri_version_id", name=op.f("uq_duvri_acknowledgements_job_id_duvri_version_id")
        ),
    )
    op.create_index(
        op.f("ix_duvri_acknowledgements_duvri_version_id"), "duvri_acknowledgements", ["duvri_version_id"], unique=False
    )
    op.create_table(
        "job_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_job_events_job_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_job_events")),
    )
    op.create_index(op.f("ix_job_events_job_id_id"), "job_events", ["job_id", "id"], unique=False)
    op.create_table(
        "report_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("hours", sa.Numeric(precision=4, scale=2), nullable=True),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("quantity", sa.Numeric(precision=10, scale=3), nullable=True),
        sa.Column("unit", sa.Text(), nullable=True),
        sa.Column("unit_price_cents", sa.BigInteger(), nullable=True),
        sa.Column("total_cents", sa.BigInteger(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_report_lines_job_id")),
        sa.ForeignKeyConstraint(["supplier_id"], ["users.id"], name=op.f("fk_report_lines_supplier_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report_lines")),
    )
    op.create_index(op.f("ix_report_lines_job_id"), "report_lines", ["job_id"], unique=False)
    op.create_index(
        op.f("ix_report_lines_supplier_id_updated_at"),
        "report_lines",
        ["supplier_id", "updated_at"],
        unique=False,
        postgresql_where=sa.text("kind = 'material' AND deleted_at IS NULL"),
    )
    op.create_table(
        "statements",
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column("report_revision", sa.Integer(), nullable=False),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("labour_hours", sa.Numeric(precision=7, scale=2), nullable=False),
        sa.Column("labour_rate_cents", sa.BigInteger(), nullable=False),
        sa.Column("labour_cents", sa.BigInteger(), nullable=False),
        sa.Column("materials_cents", sa.BigInteger(), nullable=False),
        sa.Column("extra_lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("total_cents", sa.BigInteger(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("return_comment", sa.Text(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_statements_job_id")),
        sa.ForeignKeyConstraint(["supplier_id"], ["users.id"], name=op.f("fk_statements_supplier_id")),
        sa.PrimaryKeyConstraint("job_id", "revision", name=op.f("pk_statements")),
    )
    op.create_index(
        op.f("ix_statements_supplier_id_submitted_at"), "statements", ["supplier_id", "submitted_at"], unique=False
    )
    op.create_table(
        "updates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_updates_author_id")),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_updates_job_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_updates")),
    )
    op.create_index(op.f("ix_updates_job_id_created_at_id"), "updates", ["job_id", "created_at", "id"], unique=False)
    op.create_table(
        "visits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("check_in_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("check_out_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("auto_closed", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("closed_by_cancellation", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("duvri_on_file", sa.Boolean(), nullable=False),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_visits_job_id")),
        sa.ForeignKeyConstraint(["supplier_id"], ["users.id"], name=op.f("fk_visits_supplier_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visits")),
    )
    op.create_index(op.f("ix_visits_job_id_check_in_at_id"), "visits", ["job_id", "check_in_at", "id"], unique=False)
    op.create_index(op.f("ix_visits_supplier_id_check_in_at"), "visits", ["supplier_id", "check_in_at"], unique=False)
    op.create_index(
        "uq_visits_open_by_job", "visits", ["job_id"], unique=True, postgresql_where=sa.text("check_out_at IS NULL")
    )
    op.create_index(
        "uq_visits_open_by_supplier",
        "visits",
        ["supplier_id"],
        unique=True,
        postgresql_where=sa.text("check_out_at IS NULL"),
    )
    op.create_table(
        "attachments",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("file_key", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("update_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["file_key"], ["files.key"], name=op.f("fk_attachments_file_key")),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_attachments_job_id")),
        sa.ForeignKeyConstraint(["update_id"], ["updates.id"], name=op.f("fk_attachments_update_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attachments")),
    )
    op.create_index(op.f("ix_attachments_file_key"), "attachments", ["file_key"], unique=False)
    op.create_index(op.f("ix_attachments_job_id"), "attachments", ["job_id"], unique=False)
    op.create_index(op.f("ix_attachments_update_id"), "attachments", ["update_id"], unique=False)
    op.create_table(
        "report_line_writes",
        sa.Column("line_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["line_id"], ["report_lines.id"], name=op.f("fk_report_line_writes_line_id")),
        sa.PrimaryKeyConstraint("line_id", "id", name=op.f("pk_report_line_writes")),
    )
    op.create_table(
        "scans",
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("outcome", sa.Text(), nullable=False),
        sa.Column("scanned_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["supplier_id"], ["users.id"], name=op.f("fk_scans_supplier_id")),
        sa.ForeignKeyConstraint(["visit_id"], ["visits.id"], name=op.f("fk_scans_visit_id")),
        sa.PrimaryKeyConstraint("supplier_id", "id", name=op.f("pk_scans")),
    )
    op.create_index(op.f("ix_scans_supplier_id_scanned_at"), "scans", ["supplier_id", "scanned_at"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_scans_supplier_id_scanned_at"), table_name="scans")
    op.drop_table("scans")
    op.drop_table("report_line_writes")
    op.drop_index(op.f("ix_attachments_update_id"), table_name="attachments")
    op.drop_index(op.f("ix_attachments_job_id"), table_name="attachments")
    op.drop_index(op.f("ix_attachments_file_key"), table_name="attachments")
    op.drop_table("attachments")
    op.drop_index("uq_visits_open_by_supplier", table_name="visits", postgresql_where=sa.text("check_out_at IS NULL"))
    op.drop_index("uq_visits_open_by_job", table_name="visits", postgresql_where=sa.text("check_out_at IS NULL"))
    op.drop_index(op.f("ix_visits_supplier_id_check_in_at"), table_name="visits")
    op.drop_index(op.f("ix_visits_job_id_check_in_at_id"), table_name="visits")
    op.drop_table("visits")
    op.drop_index(op.f("ix_updates_job_id_created_at_id"), table_name="updates")
    op.drop_table("updates")
    op.drop_index(op.f("ix_statements_supplier_id_submitted_at"), table_name="statements")
    op.drop_table("statements")
    op.drop_index(
        op.f("ix_report_lines_supplier_id_updated_at"),
        table_name="report_lines",
        postgresql_where=sa.text("kind = 'material' AND deleted_at IS NULL"),
    )
    op.drop_index(op.f("ix_report_lines_job_id"), table_name="report_lines")
    op.drop_table("report_lines")
    op.drop_index(op.f("ix_job_events_job_id_id"), table_name="job_events")
    op.drop_table("job_events")
    op.drop_index(op.f("ix_duvri_acknowledgements_duvri_version_id"), table_name="duvri_acknowledgements")
    op.drop_table("duvri_acknowledgements")
    op.drop_index(
        "uq_jobs_open_in_chain",
        table_name="jobs",
        postgresql_where=sa.text("status IN ('offered', 'active', 'submitted')"),
    )
    op.drop_index(
        "ix_jobs_unresolved_by_admin",
        table_name="jobs",
        postgresql_where=sa.text("is_latest AND status IN ('offered', 'active', 'submitted', 'declined')"),
    )
    op.drop_index(op.f("ix_jobs_supplier_id_created_at_id"), table_name="jobs")
    op.drop_index(op.f("ix_jobs_supplier_id_admin_id_created_at_id"), table_name="jobs")
    op.drop_index(
        "ix_jobs_search", table_name="jobs", postgresql_using="gin", postgresql_with={"gin_pending_list_limit": 256}
    )
    op.drop_index(op.f("ix_jobs_reminder_due_at"), table_name="jobs", postgresql_where=sa.text("status = 'offered'"))
    op.drop_index(
        "ix_jobs_open_by_supplier",
        table_name="jobs",
        postgresql_where=sa.text("status IN ('offered', 'active', 'submitted')"),
    )
    op.drop_index(
        "ix_jobs_open_by_building",
        table_name="jobs",
        postgresql_where=sa.text("status IN ('offered', 'active', 'submitted')"),
    )
    op.drop_index(op.f("ix_jobs_offer_expires_at"), table_name="jobs", postgresql_where=sa.text("status = 'offered'"))
    op.drop_index(op.f("ix_jobs_building_id_created_at_id"), table_name="jobs")
    op.drop_index(op.f("ix_jobs_admin_id_created_at_id"), table_name="jobs")
    op.drop_table("jobs")
    op.drop_index("uq_duvri_versions_current", table_name="duvri_versions", postgresql_where=sa.text("current"))
    op.drop_index(op.f("ix_duvri_versions_building_id_uploaded_at_id"), table_name="duvri_versions")
    op.drop_table("duvri_versions")
    op.drop_index(op.f("ix_sessions_user_id"), table_name="sessions")
    op.drop_index(op.f("ix_sessions_push_token"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_index(op.f("ix_links_supplier_id"), table_name="links")
    op.drop_table("links")
    op.drop_index(op.f("ix_invitations_admin_id_created_at"), table_name="invitations")
    op.drop_table("invitations")
    op.drop_index(op.f("ix_files_owner_id_created_at"), table_name="files")
    op.drop_table("files")
    op.drop_index(op.f("ix_buildings_admin_id_search_text_id"), table_name="buildings")
    op.drop_index(op.f("ix_buildings_admin_id_last_used_at_id"), table_name="buildings")
    op.drop_table("buildings")
    op.drop_index(op.f("ix_users_normalized_email"), table_name="users")
    op.drop_table("users")
    op.drop_index(op.f("ix_outbox_channel_next_attempt_at_id"), table_name="outbox")
    op.drop_table("outbox")
