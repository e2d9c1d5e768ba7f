"""The range of Oakfield's schedule, as offsets from today."""

FIRST_DAY_OFFSET = -91
LAST_DAY_OFFSET = 28
DAY_OFFSETS = range(FIRST_DAY_OFFSET, LAST_DAY_OFFSET + 1)
