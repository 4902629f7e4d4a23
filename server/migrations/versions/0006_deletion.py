"""Deletion requests from the web page."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "deletion_requests",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("is_confirmed", sa.Boolean(), nullable=False),
        sa.Column("contact", sa.Text()),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("is_confirmed OR contact IS NOT NULL", name="contact"),
    )
    op.create_index("ix_deletion_requests_created_at_id", "deletion_requests", ["created_at", "id"])
    op.create_index(
        "uq_deletion_requests_confirmed_user_id",
        "deletion_requests",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("is_confirmed"),
    )


def downgrade() -> None:
    op.drop_table("deletion_requests")
