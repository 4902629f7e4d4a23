"""The index of members who can get a feed notice, and the triggers that maintain it."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"

COPY_FIRM_CITY = """
CREATE FUNCTION copy_firm_city_to_subscriber() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO feed_subscribers (user_id, city_id, has_unread_notice)
    VALUES (NEW.owner_id, NEW.city_id, false)
    ON CONFLICT (user_id) DO UPDATE SET city_id = NEW.city_id;
    RETURN NULL;
END
$$;

CREATE TRIGGER copy_firm_city_to_subscriber AFTER INSERT OR UPDATE OF city_id ON firms
FOR EACH ROW EXECUTE FUNCTION copy_firm_city_to_subscriber()
"""

UPDATE_UNREAD_FLAG = """
CREATE FUNCTION update_has_unread_notice() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    was_unread_notice boolean := TG_OP <> 'INSERT' AND OLD.type = 'feed' AND NOT OLD.read;
    is_unread_notice boolean := TG_OP <> 'DELETE' AND NEW.type = 'feed' AND NOT NEW.read;
BEGIN
    IF is_unread_notice <> was_unread_notice THEN
        UPDATE feed_subscribers SET has_unread_notice = is_unread_notice
        WHERE user_id = coalesce(NEW.user_id, OLD.user_id);
    END IF;
    RETURN NULL;
END
$$;

CREATE TRIGGER update_has_unread_notice AFTER INSERT OR DELETE OR UPDATE OF read ON notifications
FOR EACH ROW EXECUTE FUNCTION update_has_unread_notice()
"""

INSERT_EXISTING_MEMBERS = """
INSERT INTO feed_subscribers (user_id, city_id, has_unread_notice)
SELECT owner_id, city_id,
    EXISTS (SELECT FROM notifications WHERE user_id = owner_id AND type = 'feed' AND NOT read)
FROM firms
"""


def upgrade() -> None:
    op.create_table(
        "feed_subscribers",
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE")),
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.Column("has_unread_notice", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("user_id"),
        sa.Index(None, "city_id", postgresql_where="NOT has_unread_notice"),
    )
    op.execute(COPY_FIRM_CITY)
    op.execute(UPDATE_UNREAD_FLAG)
    op.execute(INSERT_EXISTING_MEMBERS)


def downgrade() -> None:
    op.execute("DROP FUNCTION update_has_unread_notice, copy_firm_city_to_subscriber CASCADE")
    op.drop_table("feed_subscribers")
