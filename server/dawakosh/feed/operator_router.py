from uuid import UUID

from dawakosh.audit.dependencies import AuditLog
from dawakosh.auth.dependencies import create_operator_router
from dawakosh.core.dependencies import PageQuery, Transaction
from dawakosh.core.error_responses import declare_errors
from dawakosh.core.schemas import Page
from dawakosh.feed import comments, posts, reports
from dawakosh.feed.schemas import ReportOutput

router = create_operator_router("reports")


@router.get("/reports", summary="List open reports, oldest first")
async def list_reports(page_request: PageQuery, session: Transaction) -> Page[ReportOutput]:
    """A decision on a post or comment closes all of its reports."""
    return await reports.list_open_reports(session, page_request)


@router.post(
    "/posts/{post_id}/restore",
    summary="Keep a post and dismiss its reports",
    status_code=204,
    responses=declare_errors(404),
)
async def restore_post(post_id: UUID, session: Transaction, audit_log: AuditLog) -> None:
    """A hidden post returns to the feed. The firms that reported it cannot hide it again."""
    post = await posts.get_post(session, post_id, include_hidden=True)
    await reports.dismiss_reports(session, post)
    audit_log.record_action("post.restored", target_id=post.id, firm_id=post.author_firm_id)


@router.delete(
    "/posts/{post_id}",
    summary="Remove a post and its comments",
    status_code=204,
    responses=declare_errors(404),
)
async def remove_post(post_id: UUID, session: Transaction, audit_log: AuditLog) -> None:
    post = await posts.get_post(session, post_id, include_hidden=True)
    await posts.delete_post(session, post)
    audit_log.record_action("post.removed", target_id=post.id, firm_id=post.author_firm_id)


@router.post(
    "/comments/{comment_id}/dismiss-reports",
    summary="Keep a comment and dismiss its reports",
    status_code=204,
    responses=declare_errors(404),
)
async def dismiss_comment_reports(
    comment_id: UUID, session: Transaction, audit_log: AuditLog
) -> None:
    comment = await comments.get_comment(session, comment_id)
    await reports.dismiss_reports(session, comment)
    audit_log.record_action(
        "comment.reports_dismissed", target_id=comment.id, firm_id=comment.author_firm_id
    )


@router.delete(
    "/comments/{comment_id}",
    summary="Remove a comment",
    status_code=204,
    responses=declare_errors(404),
)
async def remove_comment(comment_id: UUID, session: Transaction, audit_log: AuditLog) -> None:
    comment = await comments.get_comment(session, comment_id)
    await comments.delete_comment(session, comment)
    audit_log.record_action("comment.removed", target_id=comment.id, firm_id=comment.author_firm_id)
