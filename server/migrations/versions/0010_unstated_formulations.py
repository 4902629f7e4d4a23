"""Removes medicines with an unstated formulation from their substitute groups."""

from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.execute("""
        UPDATE medicines SET composition_key = NULL
        WHERE composition_key ~ '^(amphotericinb?|doxorubicin(hydrochloride)?|paclitaxel):[^+]*$'
    """)


def downgrade() -> None:
    """The keys stay null until the next catalogue import derives them."""
