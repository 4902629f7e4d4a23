"""Excerpts are read from the post or comment, so deleted or hidden text disappears at once."""

from sqlalchemy import Boolean, ScalarSelect, Text, case, column, select, table

from dawakosh.notifications.models import Notification

MAX_EXCERPT_LENGTH = 120

# The feed package imports this one, so its models cannot be imported here.
posts = table("posts", column("id"), column("text", Text), column("hidden", Boolean))
comments = table("comments", column("id"), column("text", Text))


def select_source_text() -> ScalarSelect[str]:
    """Select the text that the enclosing statement's notification announces."""
    return (
        select(case((Notification.comment_id.is_(None), posts.c.text), else_=comments.c.text))
        .select_from(posts.outerjoin(comments, comments.c.id == Notification.comment_id))
        .where(posts.c.id == Notification.target_id, ~posts.c.hidden)
        .correlate(Notification)
        .scalar_subquery()
    )


def build_excerpt(text: str) -> str:
    line = " ".join(text.split())
    if len(line) <= MAX_EXCERPT_LENGTH:
        return line
    # A partial word could misstate a strength: "Telvanta 4…" for "Telvanta 40".
    return line[:MAX_EXCERPT_LENGTH].rsplit(" ", 1)[0] + "…"
