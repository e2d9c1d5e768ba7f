"""Classifies an SMTP server's rejections."""

import re

_ENHANCED_CODE = re.compile(r"[245]\.\d{1,3}\.\d{1,3}(?![.\d])")
# RFC 3463 and 7505: no such mailbox, no such domain, bad syntax, moved, null MX, disabled mailbox.
_BAD_RECIPIENT_CODES = {"5.1.1", "5.1.2", "5.1.3", "5.1.6", "5.1.10", "5.2.1"}
# A server without enhanced codes answers 550 for a denied relay too, so only the text differs.
_BAD_RECIPIENT_TEXT = re.compile(
    r"(no such|unknown|invalid) (user|mailbox|recipient)|user unknown|unrouteable address",
    re.IGNORECASE,
)


class DeliveryError(OSError):
    """The server rejected a command. The message holds no address, so it may be logged."""


class BadRecipientError(DeliveryError):
    """The recipient's address cannot receive mail. Every other failure is retried."""


def create_reply_error(command: str, reply_code: int, reply_text: bytes | str) -> DeliveryError:
    text = reply_text.decode(errors="replace") if isinstance(reply_text, bytes) else reply_text
    code_match = _ENHANCED_CODE.match(text)
    enhanced_code = code_match[0] if code_match else None
    if enhanced_code is None:
        is_bad_address = reply_code >= 500 and _BAD_RECIPIENT_TEXT.search(text) is not None
    else:
        is_bad_address = enhanced_code in _BAD_RECIPIENT_CODES
    # Some servers delay their rejection of the sender until RCPT TO.
    is_about_sender = re.search(r"sender (address|verify)", text, re.IGNORECASE) is not None

    message = f"command={command} got reply_code={reply_code} enhanced_code={enhanced_code}"
    if command in ("RCPT", "DATA") and is_bad_address and not is_about_sender:
        return BadRecipientError(message)
    return DeliveryError(message)
