"""Invalid and barely valid values, chosen by the schema of the input that they replace."""

from hypothesis import strategies as st

WRONG_TYPES = [None, True, 0, 1.5, "text", [], [None], [[]], {}, {"key": {}}]
BAD_CHARACTERS = ["\x00", "\ud800", "\udfff", "\r\n", "\x1b", "\uffff", "\u202e", "🐕", "%", "../"]
BAD_TEXTS = ["", " ", "a\x00b", "a\ud800b", "x" * 121, "x" * 501, "x" * 20_001, "<b>&'\"{0}%s"]
BAD_NUMBERS = [-1, 0, 2**31, 2**63, -(2**63) - 1, 10**400, 1e308, 5e-324, "9" * 5000, "１２"]
NON_FINITE_NUMBERS = [float("nan"), float("inf"), float("-inf")]
BAD_DATES = [
    "0000-01-01",
    "0001-01-01",
    "1899-12-31",
    "1900-01-01",
    "2199-12-31",
    "2200-01-01",
    "9999-12-31",
    "2027-02-29",
    "2028-02-29",
    # Rome's clocks change on these two dates.
    "2027-03-28",
    "2027-10-31",
]
TIME_SUFFIXES = ["T00:00:00+23:59", "T23:59:59.999999-23:59", "T01:00:00Z", "T02:30:00"]
BAD_EMAILS = ["a\x00@example.com", "\ud800@example.com", "a@\ud800.com", f"{'a' * 300}@example.com"]
BAD_IDS = ["00000000-0000-0000-0000-000000000000", "f" * 32, "f" * 33]
BAD_BODIES = [
    b"",
    b"{",
    b"\xff\xfe\x00",
    b"%ff=%00&&=",
    b"[" * 100_000,
    b"9" * 5000,
    b"--x\r\n\r\n",
]
BAD_CONTENT_TYPES = [
    "text/plain",
    "application/json",
    "application/x-www-form-urlencoded",
    "multipart/form-data",
    "multipart/form-data; boundary=x",
]

_any_bad_value = st.sampled_from(WRONG_TYPES + BAD_TEXTS + BAD_NUMBERS + NON_FINITE_NUMBERS)
_bad_text = st.sampled_from(BAD_TEXTS) | st.lists(st.sampled_from(BAD_CHARACTERS)).map("a".join)
_bad_number = st.sampled_from(BAD_NUMBERS + NON_FINITE_NUMBERS) | st.integers()
_bad_date = st.sampled_from(BAD_DATES)
_STRATEGIES_BY_FORMAT_OR_TYPE = {
    "string": _bad_text,
    "integer": _bad_number,
    "number": _bad_number,
    "date": _bad_date,
    "date-time": st.tuples(_bad_date, st.sampled_from(TIME_SUFFIXES)).map("".join),
    "email": st.sampled_from(BAD_EMAILS),
    "uuid": st.sampled_from(BAD_IDS),
    "array": st.lists(_any_bad_value, max_size=2) | st.just([0] * 1000),
    "object": st.dictionaries(_bad_text, _any_bad_value, min_size=1, max_size=1),
}


def generate_bad_value(schema):
    strategy = _STRATEGIES_BY_FORMAT_OR_TYPE.get(schema.get("format", schema["type"]))
    return _any_bad_value if strategy is None else strategy | _any_bad_value
