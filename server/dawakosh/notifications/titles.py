"""Notification titles. Each one starts with its subject, which the app shows in bold."""

from dawakosh.notifications.models import NotificationType

VERIFIED_TITLE = "Your licence is verified"
REJECTED_TITLE = "Your licence was not verified"
COMMENT_SUFFIX = " commented"
CITY_SEPARATOR = " in "


def build_comment_title(firm_name: str) -> str:
    return firm_name + COMMENT_SUFFIX


def build_feed_title(subject: str, city_name: str) -> str:
    return subject + CITY_SEPARATOR + city_name


def extract_subject(notification_type: NotificationType, title: str) -> str:
    match notification_type:
        case NotificationType.COMMENT:
            return title.removesuffix(COMMENT_SUFFIX)
        case NotificationType.FEED:
            return title.partition(CITY_SEPARATOR)[0]
        case NotificationType.VERIFICATION:
            return title
