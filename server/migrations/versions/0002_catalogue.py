"""Companies and medicines."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("name_lower", sa.Text(collation="C"), nullable=False, unique=True),
        sa.Column("contacts", postgresql.JSONB, nullable=False, server_default="[]"),
    )
    schedule_type = sa.Enum(
        "G", "H", "H1", "X", name="schedule", native_enum=False, create_constraint=True, length=32
    )
    op.create_table(
        "medicines",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("company_id", sa.Uuid, sa.ForeignKey("companies.id"), nullable=False, index=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("name_lower", sa.Text(collation="C"), nullable=False),
        sa.Column("pack", sa.Text, nullable=False),
        sa.Column("pack_lower", sa.Text(collation="C"), nullable=False),
        sa.Column("form", sa.Text, nullable=False),
        sa.Column("form_label", sa.Text, nullable=False),
        sa.Column("form_key", sa.Text, nullable=False),
        sa.Column("strength", sa.Text, nullable=False),
        sa.Column("composition", sa.Text, nullable=False),
        sa.Column("composition_key", sa.Text(collation="C")),
        sa.Column("salt_names", postgresql.ARRAY(sa.Text), nullable=False),
        sa.Column("mrp_paise", sa.Integer, nullable=False),
        sa.Column("mrp_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("schedule", schedule_type),
        sa.Column("active", sa.Boolean, nullable=False),
        sa.Column("rank", sa.Integer, nullable=False),
        sa.UniqueConstraint("name_lower", "company_id", "pack_lower"),
        sa.CheckConstraint("mrp_paise > 0", name="positive_mrp"),
    )
    op.create_index(
        "ix_medicines_substitutes",
        "medicines",
        ["composition_key", "mrp_paise", "id"],
        postgresql_include=["form_key"],
        postgresql_where=sa.text("active AND composition_key IS NOT NULL"),
    )
    op.create_index(None, "medicines", ["rank"], postgresql_where=sa.text("rank < 1000000000"))


def downgrade() -> None:
    op.drop_table("medicines")
    op.drop_table("companies")
