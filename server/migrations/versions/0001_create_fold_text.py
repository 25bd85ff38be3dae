"""Create the function that folds case and accents for search."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent WITH SCHEMA public")
    # A generated column needs an immutable function; unaccent is immutable once its dictionary is named.
    op.execute(
        "CREATE FUNCTION fold_text(text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT"
        " RETURN lower(public.unaccent('public.unaccent'::regdictionary, $1))"
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION fold_text(text)")
