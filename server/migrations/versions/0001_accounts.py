"""Users, sign-in, cities, firms, rate limits and the audit log."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None

# Licence numbers that differ only in their separators are one licence.
GET_LICENCE_KEYS = """
CREATE FUNCTION get_licence_keys(licence_numbers text[]) RETURNS text[] LANGUAGE sql IMMUTABLE
RETURN string_to_array(translate(array_to_string(licence_numbers, ','), '-/', ''), ',')
"""


def upgrade() -> None:
    op.create_table(
        "cities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("aliases", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cities")),
    )
    op.create_index(
        "uq_cities_name_state",
        "cities",
        [sa.literal_column("lower(name)"), sa.literal_column("lower(state)")],
        unique=True,
    )
    op.create_table(
        "otp_challenges",
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("code_salt", sa.LargeBinary(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("wrong_code_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("phone", name=op.f("pk_otp_challenges")),
    )
    op.create_table(
        "rate_limit_usages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_usages")),
    )
    op.create_index(
        op.f("ix_rate_limit_usages_key_expires_at"),
        "rate_limit_usages",
        ["key", "expires_at"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "member",
                "operator",
                name="role",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("notify_comments", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("notify_feed", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_table(
        "firms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "retailer",
                "wholesaler",
                "distributor",
                "other",
                name="firmtype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("area", sa.Text(), nullable=True),
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.Column("pin", sa.Text(), nullable=False),
        sa.Column("licence_numbers", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("gstin", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column(
            "verification",
            sa.Enum(
                "pending",
                "verified",
                "rejected",
                name="verification",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(verification = 'rejected') = (reject_reason IS NOT NULL)",
            name=op.f("ck_firms_reject_reason"),
        ),
        sa.CheckConstraint(
            "cardinality(licence_numbers) BETWEEN 1 AND 3", name=op.f("ck_firms_licence_count")
        ),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_firms_city_id")),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_firms_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_firms")),
        sa.UniqueConstraint("owner_id", name=op.f("uq_firms_owner_id")),
    )
    op.create_index(op.f("ix_firms_city_id"), "firms", ["city_id"], unique=False)
    op.execute(GET_LICENCE_KEYS)
    op.create_index(
        "ix_firms_licence_keys",
        "firms",
        [sa.literal_column("get_licence_keys(licence_numbers)")],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        "ix_firms_name_words",
        "firms",
        [sa.literal_column("to_tsvector('simple'::regconfig, name)")],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(op.f("ix_firms_updated_at_id"), "firms", ["updated_at", "id"], unique=False)
    op.create_index(
        op.f("ix_firms_verification_updated_at_id"),
        "firms",
        ["verification", "updated_at", "id"],
        unique=False,
    )
    op.create_table(
        "login_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("used_generation", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_login_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_login_sessions")),
    )
    op.create_index(op.f("ix_login_sessions_user_id"), "login_sessions", ["user_id"], unique=False)
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=True),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("firm_id", sa.Uuid(), nullable=True),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["firm_id"], ["firms.id"], name=op.f("fk_audit_entries_firm_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"],
            ["users.id"],
            name=op.f("fk_audit_entries_operator_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_created_at_id"), "audit_entries", ["created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_audit_entries_firm_id"), "audit_entries", ["firm_id"], unique=False)
    op.create_index(
        op.f("ix_audit_entries_operator_id"), "audit_entries", ["operator_id"], unique=False
    )
    op.create_table(
        "firm_blocks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("firm_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["firm_id"], ["firms.id"], name=op.f("fk_firm_blocks_firm_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_firm_blocks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "firm_id", name=op.f("pk_firm_blocks")),
    )
    op.create_index(op.f("ix_firm_blocks_firm_id"), "firm_blocks", ["firm_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_firm_blocks_firm_id"), table_name="firm_blocks")
    op.drop_table("firm_blocks")
    op.drop_index(op.f("ix_audit_entries_operator_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_firm_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_created_at_id"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_index(op.f("ix_login_sessions_user_id"), table_name="login_sessions")
    op.drop_table("login_sessions")
    op.drop_index(op.f("ix_firms_verification_updated_at_id"), table_name="firms")
    op.drop_index(op.f("ix_firms_updated_at_id"), table_name="firms")
    op.drop_index(
        "ix_firms_name_words",
        table_name="firms",
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index(
        "ix_firms_licence_keys",
        table_name="firms",
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index(op.f("ix_firms_city_id"), table_name="firms")
    op.drop_table("firms")
    op.execute("DROP FUNCTION get_licence_keys")
    op.drop_table("users")
    op.drop_index(op.f("ix_rate_limit_usages_key_expires_at"), table_name="rate_limit_usages")
    op.drop_table("rate_limit_usages")
    op.drop_table("otp_challenges")
    op.drop_index("uq_cities_name_state", table_name="cities")
    op.drop_table("cities")
