import re
from email import message_from_bytes, policy


def get_mail_text(message):
    return message.get_body(["plain"]).get_content()


def get_link_path(message):
    return re.search(r"https://faunaday\.example\.com(\S+)", get_mail_text(message))[1]


def get_reset_code(message):
    return get_link_path(message).removeprefix("/app/reset-password?code=")


def get_calendar_lines(message):
    [attachment] = message.iter_attachments()
    return attachment.get_content().splitlines()


def reparse_message(message):
    """Return message as its recipient would parse it."""
    return message_from_bytes(message.as_bytes(), policy=policy.default)
