"""The app shows a rejection's code as text from its catalogue."""

import re
from pathlib import Path

PROJECT_DIRECTORY = Path(__file__).parents[2]
SERVER_DIRECTORY = PROJECT_DIRECTORY / "server/faunaday"
CATALOGUE_DIRECTORY = PROJECT_DIRECTORY / "packages/shared/src/i18n/en"

# The first argument of InvalidFieldError is a field name. That of any other error is its code.
ERROR_CODE_PATTERN = r'(?:(?<!InvalidField)Error\(\s*|\b(?:error_)?code ?= ?)"([a-z_]+)"'
ERRORS_SECTION_PATTERN = r"(?ms)^  errors: \{(?:[^\n]*\},$|.*?^  \},$)"

# Session handling, public pages and monitoring use these codes. The app never displays them.
UNDISPLAYED_CODES = {
    "account_deleted",
    "account_not_found",
    "client_disconnected",
    "invalid_refresh_token",
    "online_booking_closed",
    "slot_unavailable",
    "writes_unavailable",
}


def find_matches(pattern, paths):
    return {
        match for path in paths for match in re.findall(pattern, path.read_text(encoding="utf-8"))
    }


def test_every_displayed_error_code_has_a_text():
    server_codes = find_matches(ERROR_CODE_PATTERN, SERVER_DIRECTORY.rglob("*.py"))
    sections = find_matches(ERRORS_SECTION_PATTERN, CATALOGUE_DIRECTORY.glob("*.ts"))
    translated_codes = set(re.findall(r'(\w+):\s+"', "\n".join(sections)))

    assert server_codes - translated_codes == UNDISPLAYED_CODES
