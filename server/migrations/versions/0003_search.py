"""Search tables."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

KEY_TYPE = sa.Text(collation="C")


def upgrade() -> None:
    op.create_table(
        "search_entries",
        sa.Column("medicine_id", sa.Uuid, primary_key=True),
        sa.Column("kind", sa.SmallInteger, primary_key=True),
        sa.Column("search_key", KEY_TYPE, primary_key=True),
        sa.Column("brand_key", KEY_TYPE, nullable=False),
        sa.Column("spelling", KEY_TYPE, nullable=False),
        sa.Column("text", sa.Text, nullable=False),
        sa.Column("form", sa.Text, nullable=False),
        sa.Column("strength", sa.Text, nullable=False),
        sa.Column("rank", sa.Integer, nullable=False),
        sa.Column("salt_group", sa.BigInteger, nullable=False),
    )
    op.create_index(None, "search_entries", ["search_key"])
    op.create_index(None, "search_entries", ["brand_key", "kind", "rank"])
    op.create_index(None, "search_entries", ["salt_group", "kind", "rank"])
    for length in (2, 3):
        op.create_index(
            f"ix_search_entries_prefix_{length}",
            "search_entries",
            [sa.text(f"left(spelling, {length})"), "kind", "rank"],
        )
    op.create_table("search_brands", sa.Column("brand", KEY_TYPE, primary_key=True))
    op.create_table(
        "search_brand_variants",
        sa.Column("variant", KEY_TYPE, primary_key=True),
        sa.Column("brands", sa.Text, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("search_brand_variants")
    op.drop_table("search_brands")
    op.drop_table("search_entries")
