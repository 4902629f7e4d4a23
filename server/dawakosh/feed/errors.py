from dawakosh.core.errors import ConflictError, ForbiddenError, NotFoundError


class PostNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("This post is no longer available")


class CommentNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("This comment is no longer available")


class UnverifiedAuthorError(ForbiddenError):
    code = "verification_required"

    def __init__(self) -> None:
        super().__init__("You can post and comment once your licence is verified.")


class OtherCityError(ForbiddenError):
    code = "other_city"

    def __init__(self) -> None:
        super().__init__("You can use only your own city's feed.")


class IdempotencyKeyReusedError(ConflictError):
    code = "idempotency_key_reused"

    def __init__(self) -> None:
        super().__init__("An earlier version of this draft is already published.")
