"""Count buildings without a join, and read material suggestions from their index alone."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

MATERIAL_INDEX_NAME = "ix_report_lines_supplier_id_updated_at"


def replace_material_index(included_column_names: list[str]) -> None:
    op.drop_index(MATERIAL_INDEX_NAME, table_name="report_lines")
    op.create_index(
        MATERIAL_INDEX_NAME,
        "report_lines",
        ["supplier_id", "updated_at"],
        postgresql_where=sa.text("kind = 'material' AND deleted_at IS NULL"),
        postgresql_include=included_column_names,
    )


def upgrade() -> None:
    op.add_column("buildings", sa.Column("has_duvri", sa.Boolean(), server_default=sa.false(), nullable=False))
    op.execute("UPDATE buildings SET has_duvri = true WHERE id IN (SELECT building_id FROM duvri_versions)")
    replace_material_index(["description", "unit", "unit_price_cents"])


def downgrade() -> None:
    replace_material_index([])
    op.drop_column("buildings", "has_duvri")
