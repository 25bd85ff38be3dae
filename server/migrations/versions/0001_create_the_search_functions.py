"""Create the search functions."""

from alembic import op

revision = "0001"
down_revision = None

# A generated column needs an immutable function; unaccent is immutable once its dictionary is named.
CREATE_FOLD_TEXT = """
    CREATE FUNCTION fold_text(text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
    RETURN lower(public.unaccent('public.unaccent'::regdictionary, $1))
"""
# The distinct first one, two and three characters of each word.
CREATE_EXTRACT_WORD_PREFIXES = """
    CREATE FUNCTION extract_word_prefixes(text) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
    RETURN ARRAY(
        SELECT DISTINCT left(word, prefix_length)
        FROM regexp_split_to_table($1, '\\W+|_') AS word, generate_series(1, 3) AS prefix_length
        WHERE word <> ''
    )
"""


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent WITH SCHEMA public")
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin WITH SCHEMA public")
    op.execute(CREATE_FOLD_TEXT)
    op.execute(CREATE_EXTRACT_WORD_PREFIXES)


def downgrade() -> None:
    op.execute("DROP FUNCTION extract_word_prefixes(text), fold_text(text)")
