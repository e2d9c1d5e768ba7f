from faunaday.core.schemas import ErrorResponse


def assert_handled(response, *, is_page=False):
    """The response is a success, or a rejection in the error envelope (in HTML for a page)."""
    assert response.status_code < 500, response.text
    is_html = response.headers.get("Content-Type", "").startswith("text/html")
    if response.is_error and not (is_page and is_html):
        ErrorResponse.model_validate_json(response.content, extra="forbid")
