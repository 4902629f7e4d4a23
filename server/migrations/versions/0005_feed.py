"""Posts, comments, reports, notifications and device tokens, with their triggers."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

CHECK_AUTHORS = """
CREATE FUNCTION check_feed_author(author_firm_id uuid, feed_city_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
    author record;
BEGIN
    -- The lock makes this write wait for a concurrent revocation or change of city.
    SELECT verification, city_id INTO author FROM firms WHERE id = author_firm_id FOR SHARE;

    IF author.verification <> 'verified' THEN
        RAISE check_violation USING CONSTRAINT = 'author_is_verified',
            MESSAGE = 'firm ' || author_firm_id || ' is not verified';
    ELSIF author.city_id <> feed_city_id THEN
        RAISE check_violation USING CONSTRAINT = 'author_is_in_city',
            MESSAGE = 'firm ' || author_firm_id || ' is not in city ' || feed_city_id;
    END IF;
END
$$;

CREATE FUNCTION check_post_author() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM check_feed_author(NEW.author_firm_id, NEW.city_id);
    RETURN NEW;
END
$$;

CREATE TRIGGER check_post_author BEFORE INSERT OR UPDATE OF author_firm_id, city_id ON posts
FOR EACH ROW EXECUTE FUNCTION check_post_author();

CREATE FUNCTION check_comment_author() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM check_feed_author(
        NEW.author_firm_id, (SELECT city_id FROM posts WHERE id = NEW.post_id)
    );
    RETURN NEW;
END
$$;

CREATE TRIGGER check_comment_author BEFORE INSERT OR UPDATE OF author_firm_id, post_id ON comments
FOR EACH ROW EXECUTE FUNCTION check_comment_author()
"""

UPDATE_COMMENT_COUNT = """
CREATE FUNCTION update_comment_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE posts SET comment_count = comment_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
    WHERE id = coalesce(NEW.post_id, OLD.post_id);
    RETURN NULL;
END
$$;

CREATE TRIGGER update_comment_count AFTER INSERT OR DELETE ON comments
FOR EACH ROW EXECUTE FUNCTION update_comment_count()
"""

UPDATE_REPORT_COUNT = """
CREATE FUNCTION update_report_count() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    hide_threshold CONSTANT integer := 3;
    was_counted boolean := TG_OP <> 'INSERT' AND OLD.comment_id IS NULL AND NOT OLD.dismissed;
    is_counted boolean := TG_OP <> 'DELETE' AND NEW.comment_id IS NULL AND NOT NEW.dismissed;
    delta integer := is_counted::integer - was_counted::integer;
BEGIN
    -- A hidden post stays hidden while any report keeps it in the operator's queue.
    UPDATE posts
    SET report_count = report_count + delta,
        hidden = report_count + delta >= CASE WHEN hidden THEN 1 ELSE hide_threshold END
    WHERE id = coalesce(NEW.post_id, OLD.post_id) AND delta <> 0;
    RETURN NULL;
END
$$;

CREATE TRIGGER update_report_count AFTER INSERT OR DELETE OR UPDATE OF dismissed ON reports
FOR EACH ROW EXECUTE FUNCTION update_report_count()
"""

# Every writer locks a post before its comments and reports. The cascade from a firm would take
# the opposite order through the counter triggers, and deadlock.
LOCK_POSTS_OF_FIRM = """
CREATE FUNCTION lock_posts_of_firm() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM FROM posts
    WHERE id IN (
        SELECT id FROM posts WHERE author_firm_id = OLD.id
        UNION SELECT post_id FROM comments WHERE author_firm_id = OLD.id
        UNION SELECT post_id FROM reports WHERE reporter_firm_id = OLD.id
    )
    ORDER BY id FOR UPDATE;
    RETURN OLD;
END
$$;

CREATE TRIGGER lock_posts_of_firm BEFORE DELETE ON firms
FOR EACH ROW EXECUTE FUNCTION lock_posts_of_firm()
"""

# A user has at most one unread feed notice, so one that a block hides would stop all later ones.
DELETE_BLOCKED_FEED_NOTICE = """
CREATE FUNCTION delete_blocked_feed_notice() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM notifications
    WHERE user_id = NEW.user_id AND actor_firm_id = NEW.firm_id AND type = 'feed' AND NOT read;
    RETURN NULL;
END
$$;

CREATE TRIGGER delete_blocked_feed_notice AFTER INSERT ON firm_blocks
FOR EACH ROW EXECUTE FUNCTION delete_blocked_feed_notice()
"""


def upgrade() -> None:
    create_feed_tables()
    create_notification_tables()
    op.execute(CHECK_AUTHORS)
    op.execute(UPDATE_COMMENT_COUNT)
    op.execute(UPDATE_REPORT_COUNT)
    op.execute(LOCK_POSTS_OF_FIRM)
    op.execute(DELETE_BLOCKED_FEED_NOTICE)


def downgrade() -> None:
    op.execute(
        "DROP FUNCTION delete_blocked_feed_notice, lock_posts_of_firm, update_report_count,"
        " update_comment_count, check_comment_author, check_post_author, check_feed_author CASCADE"
    )
    for table_name in ("device_tokens", "notifications", "reports", "comments", "posts"):
        op.drop_table(table_name)


def create_feed_tables() -> None:
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_parent_column("author_firm_id", "firms.id"),
        sa.Column("city_id", sa.Uuid(), sa.ForeignKey("cities.id"), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("tag", build_enum("posttag", "stock", "requirement", "news")),
        sa.Column("comment_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("report_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("hidden", sa.Boolean(), server_default=sa.false(), nullable=False),
        sa.Column("idempotency_key", sa.Text()),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("char_length(text) BETWEEN 1 AND 1000", name="text_length"),
        sa.UniqueConstraint("author_firm_id", "idempotency_key"),
        sa.Index(None, "city_id", "created_at", "id"),
        sa.Index(None, "city_id", "tag", "created_at", "id"),
    )
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_parent_column("author_firm_id", "firms.id"),
        build_parent_column("post_id", "posts.id"),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("idempotency_key", sa.Text()),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("char_length(text) BETWEEN 1 AND 500", name="text_length"),
        sa.UniqueConstraint("author_firm_id", "idempotency_key"),
        sa.Index(None, "post_id", "created_at", "id"),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_parent_column("reporter_firm_id", "firms.id", index=True),
        build_parent_column("post_id", "posts.id"),
        build_parent_column("comment_id", "comments.id", index=True, nullable=True),
        sa.Column("reason", sa.Text()),
        sa.Column("dismissed", sa.Boolean(), server_default=sa.false(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint(
            "post_id", "comment_id", "reporter_firm_id", postgresql_nulls_not_distinct=True
        ),
        sa.Index("ix_reports_open", "created_at", "id", postgresql_where="NOT dismissed"),
    )


def create_notification_tables() -> None:
    notification_type = build_enum("notificationtype", "comment", "verification", "feed")
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_parent_column("user_id", "users.id"),
        build_parent_column("actor_firm_id", "firms.id", index=True, nullable=True),
        sa.Column("type", notification_type, nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("comment_id", sa.Uuid()),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text()),
        sa.Column("read", sa.Boolean(), server_default=sa.false(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Index(None, "user_id", "created_at", "id"),
        sa.Index(
            "ix_notifications_unread", "user_id", "actor_firm_id", postgresql_where="NOT read"
        ),
        sa.Index(
            "uq_notifications_unread_feed_notice",
            "user_id",
            unique=True,
            postgresql_where="type = 'feed' AND NOT read",
        ),
    )
    op.create_table(
        "device_tokens",
        sa.Column("token", sa.Text(), primary_key=True),
        build_parent_column("login_session_id", "login_sessions.id", index=True),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
    )


def build_parent_column(
    name: str, parent_key: str, *, index: bool = False, nullable: bool = False
) -> sa.Column:
    foreign_key = sa.ForeignKey(parent_key, ondelete="CASCADE")
    return sa.Column(name, sa.Uuid(), foreign_key, index=index, nullable=nullable)


def build_enum(name: str, *values: str) -> sa.Enum:
    return sa.Enum(*values, name=name, native_enum=False, create_constraint=True, length=32)
