def collapse_whitespace(text: str) -> str:
    """Return text as one line, with single spaces between its words."""
    return " ".join(text.split())


def join_names(first_name: str, last_name: str) -> str:
    return f"{first_name} {last_name}".strip()
