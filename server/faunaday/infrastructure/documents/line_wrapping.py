from bisect import bisect_right
from collections.abc import Callable, Iterator

# No column is wide enough for this many characters, which bounds the search for a break.
_MAX_LINE_LENGTH = 500


def wrap_text(text: str, *, max_width: float, measure: Callable[[str], float]) -> list[str]:
    """Break text at line breaks, then at spaces and hyphens, then inside an overlong word."""
    lines = []
    for source_line in text.splitlines():
        if measure(source_line) <= max_width:
            lines.append(source_line)
        else:
            lines.extend(_wrap_line(source_line.strip(), max_width, measure))
    return lines


def _wrap_line(line: str, max_width: float, measure: Callable[[str], float]) -> Iterator[str]:
    while line:
        break_index = _count_fitting_characters(line, max_width, measure)
        word_end = max(line.rfind(" ", 0, break_index + 1), line.rfind("-", 0, break_index) + 1)
        if break_index < len(line) and word_end > 0:
            break_index = word_end
        yield line[:break_index]
        line = line[break_index:].lstrip()


def _count_fitting_characters(line: str, max_width: float, measure: Callable[[str], float]) -> int:
    lengths = range(1, min(len(line), _MAX_LINE_LENGTH) + 1)
    return max(1, bisect_right(lengths, max_width, key=lambda length: measure(line[:length])))
