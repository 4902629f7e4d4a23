from typing import Annotated
from uuid import UUID

from fastapi import BackgroundTasks, Header

from dawakosh.auth.dependencies import create_member_router
from dawakosh.core.dependencies import Context, Now, PageQuery, Transaction
from dawakosh.core.error_responses import declare_errors
from dawakosh.core.schemas import Page
from dawakosh.feed import comments, posts, reports
from dawakosh.feed.fan_out import announce_post
from dawakosh.feed.models import PostTag
from dawakosh.feed.schemas import CommentInput, CommentOutput, PostInput, PostOutput, ReportInput
from dawakosh.firms.dependencies import CurrentFirm

IdempotencyKey = Annotated[
    str | None,
    Header(
        alias="Idempotency-Key",
        min_length=1,
        max_length=100,
        description="Identifies a draft. A retry returns the stored row; other content gives 409.",
    ),
]

router = create_member_router("Feed")


@router.get(
    "/cities/{city_id}/posts",
    summary="List my city's posts, newest first",
    responses=declare_errors(403),
)
async def list_posts(
    city_id: UUID,
    page_request: PageQuery,
    viewer: CurrentFirm,
    session: Transaction,
    tag: PostTag | None = None,
) -> Page[PostOutput]:
    return await posts.list_posts(session, viewer, city_id, tag, page_request)


@router.post(
    "/cities/{city_id}/posts",
    summary="Publish a post in my city",
    status_code=201,
    responses=declare_errors(403, 409, 429),
)
async def create_post(
    city_id: UUID,
    body: PostInput,
    author: CurrentFirm,
    session: Transaction,
    now: Now,
    context: Context,
    background_tasks: BackgroundTasks,
    idempotency_key: IdempotencyKey = None,
) -> PostOutput:
    post, is_new = await posts.create_post(
        session, author, city_id, body, idempotency_key=idempotency_key, now=now
    )
    if is_new:
        background_tasks.add_task(announce_post, context.session_factory, post.id)
    return PostOutput.model_validate(post)


@router.get("/posts/{post_id}", summary="Get a post", responses=declare_errors(403, 404))
async def get_post(post_id: UUID, viewer: CurrentFirm, session: Transaction) -> PostOutput:
    return PostOutput.model_validate(await posts.get_visible_post(session, viewer, post_id))


@router.delete(
    "/posts/{post_id}",
    summary="Delete my post",
    status_code=204,
    responses=declare_errors(403, 404),
)
async def delete_post(post_id: UUID, author: CurrentFirm, session: Transaction) -> None:
    await posts.delete_own_post(session, author, post_id)


@router.get(
    "/posts/{post_id}/comments",
    summary="List a post's comments, oldest first",
    responses=declare_errors(403, 404),
)
async def list_comments(
    post_id: UUID, page_request: PageQuery, viewer: CurrentFirm, session: Transaction
) -> Page[CommentOutput]:
    return await comments.list_comments(session, viewer, post_id, page_request)


@router.post(
    "/posts/{post_id}/comments",
    summary="Comment on a post",
    status_code=201,
    responses=declare_errors(403, 404, 409, 429),
)
async def create_comment(
    post_id: UUID,
    body: CommentInput,
    author: CurrentFirm,
    session: Transaction,
    now: Now,
    idempotency_key: IdempotencyKey = None,
) -> CommentOutput:
    comment = await comments.create_comment(
        session, author, post_id, body, idempotency_key=idempotency_key, now=now
    )
    return CommentOutput.model_validate(comment)


@router.delete(
    "/comments/{comment_id}",
    summary="Delete my comment",
    status_code=204,
    responses=declare_errors(403, 404),
)
async def delete_comment(comment_id: UUID, author: CurrentFirm, session: Transaction) -> None:
    await comments.delete_own_comment(session, author, comment_id)


@router.post(
    "/posts/{post_id}/report",
    summary="Report a post",
    status_code=204,
    responses=declare_errors(403, 404, 409, 429),
)
async def report_post(
    post_id: UUID,
    reporter: CurrentFirm,
    session: Transaction,
    now: Now,
    body: ReportInput | None = None,
) -> None:
    """Reports from three firms hide the post until the operator reviews it."""
    post = await posts.get_post(session, post_id, include_hidden=True)
    await reports.create_report(session, reporter, post, body.reason if body else None, now)


@router.post(
    "/comments/{comment_id}/report",
    summary="Report a comment",
    status_code=204,
    responses=declare_errors(403, 404, 409, 429),
)
async def report_comment(
    comment_id: UUID,
    reporter: CurrentFirm,
    session: Transaction,
    now: Now,
    body: ReportInput | None = None,
) -> None:
    comment = await comments.get_comment(session, comment_id)
    await reports.create_report(session, reporter, comment, body.reason if body else None, now)
