"""The index from which a stock import reads discontinued medicines."""

from alembic import op

revision = "0009"
down_revision = "0008"

INDEX_NAME = "ix_medicines_inactive_names"


def upgrade() -> None:
    op.create_index(INDEX_NAME, "medicines", ["name_lower"], postgresql_where="NOT active")


def downgrade() -> None:
    op.drop_index(INDEX_NAME)
