"""Index the words of a job under each of its two parties."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"

SEARCH_TEXT = "fold_text(coalesce(number::text, '') || ' ' || coalesce(building_name, '') || ' ' || coalesce(street, '') || ' ' || coalesce(city, '') || ' ' || coalesce(work_type, '') || ' ' || coalesce(supplier_name, '') || ' ' || coalesce(supplier_company, '') || ' ' || coalesce(coalesce(admin_company, admin_name), '') || ' ' || coalesce(damage_description, ''))"

# Each word, once per user, behind the start of that user's ID. A lexeme holds 2,046 bytes, hence the length limit.
CREATE_EXTRACT_SEARCH_TERMS = """
    CREATE FUNCTION extract_search_terms(user_ids uuid[], folded_text text) RETURNS text[]
    LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
    RETURN ARRAY(
        SELECT left(user_id::text, 8) || left(word, 120)
        FROM regexp_split_to_table(folded_text, '\\W+|_') AS word, unnest(user_ids) AS user_id
        WHERE word <> ''
    )
"""

# Matches if each word begins one of the user's terms.
CREATE_BUILD_SEARCH_QUERY = """
    CREATE FUNCTION build_search_query(user_id uuid, folded_text text) RETURNS tsquery
    LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
    RETURN (
        SELECT string_agg(quote_literal(term) || ':*', ' & ')::tsquery
        FROM unnest(extract_search_terms(ARRAY[user_id], folded_text)) AS term
    )
"""

CREATE_EXTRACT_WORD_PREFIXES = """
    CREATE FUNCTION extract_word_prefixes(text) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
    RETURN ARRAY(
        SELECT DISTINCT left(word, prefix_length)
        FROM regexp_split_to_table($1, '\\W+|_') AS word, generate_series(1, 3) AS prefix_length
        WHERE word <> ''
    )
"""


def add_computed_column(name: str, column_type: sa.types.TypeEngine[Any], expression: str) -> None:
    op.add_column("jobs", sa.Column(name, column_type, sa.Computed(expression, persisted=True), nullable=False))


def create_search_index(*column_names: str) -> None:
    op.create_index(
        "ix_jobs_search", "jobs", column_names, postgresql_using="gin", postgresql_with={"gin_pending_list_limit": 256}
    )


def upgrade() -> None:
    op.drop_index("ix_jobs_search", table_name="jobs")
    op.drop_column("jobs", "search_prefixes")
    op.drop_column("jobs", "search_text")
    op.execute("DROP FUNCTION extract_word_prefixes(text)")

    op.execute(CREATE_EXTRACT_SEARCH_TERMS)
    op.execute(CREATE_BUILD_SEARCH_QUERY)
    add_computed_column(
        "search_terms",
        postgresql.TSVECTOR(),
        f"array_to_tsvector(extract_search_terms(ARRAY[admin_id, supplier_id], {SEARCH_TEXT}))",
    )
    create_search_index("search_terms")
    op.execute("ANALYZE jobs")


def downgrade() -> None:
    op.drop_index("ix_jobs_search", table_name="jobs")
    op.drop_column("jobs", "search_terms")
    op.execute("DROP FUNCTION build_search_query(uuid, text), extract_search_terms(uuid[], text)")

    op.execute(CREATE_EXTRACT_WORD_PREFIXES)
    add_computed_column("search_text", sa.Text(), SEARCH_TEXT)
    add_computed_column("search_prefixes", postgresql.ARRAY(sa.Text()), f"extract_word_prefixes({SEARCH_TEXT})")
    create_search_index("admin_id", "supplier_id", "search_prefixes")
