from tests.requests import fetch_changes, fetch_feed_page, patch_organisation


def test_feed_returns_only_rows_changed_after_cursor(owner_client, create_client):
    create_client()
    cursor = fetch_feed_page(owner_client)["cursor"]
    new_client = create_client()

    assert fetch_changes(owner_client, cursor=cursor)["clients"] == [new_client]


def test_pages_follow_version_order_across_collections(owner_client, create_animal):
    cursor = fetch_feed_page(owner_client)["cursor"]
    first_animal, second_animal = create_animal(), create_animal()

    first_page = fetch_feed_page(owner_client, cursor=cursor, limit=3)
    second_page = fetch_feed_page(owner_client, cursor=first_page["cursor"], limit=3)

    assert (first_page["changes"]["animals"], first_page["hasMore"]) == ([first_animal], True)
    assert (second_page["changes"]["animals"], second_page["hasMore"]) == ([second_animal], False)


def test_feed_reaches_the_version_of_an_acknowledged_write(owner_client):
    response = owner_client.post("/clients", json={"firstName": "Ana"})

    assert fetch_feed_page(owner_client)["syncVersion"] == int(response.headers["X-Sync-Version"])


def test_feed_excludes_other_organisations(other_owner_client, create_client):
    create_client()

    assert fetch_changes(other_owner_client)["clients"] == []


def test_record_schema_change_restarts_the_feed(owner_client, monkeypatch):
    cursor = fetch_feed_page(owner_client)["cursor"]
    monkeypatch.setattr("faunaday.sync.cursor.RECORD_SCHEMA_HASH", "changed")

    assert fetch_feed_page(owner_client, cursor=cursor)["resetRequired"] is True


def test_module_change_restarts_the_feed(owner_client, create_client):
    client = create_client()
    cursor = fetch_feed_page(owner_client)["cursor"]
    patch_organisation(owner_client, modules=["grooming"])

    page = fetch_feed_page(owner_client, cursor=cursor)

    assert page["resetRequired"] is True
    assert page["changes"]["clients"] == [client]


def test_malformed_cursor_restarts_the_feed(owner_client):
    assert fetch_feed_page(owner_client, cursor="damaged")["resetRequired"] is True


def test_page_is_filled_across_version_windows(owner_client, monkeypatch):
    expected_changes = fetch_changes(owner_client, limit=10)
    monkeypatch.setattr("faunaday.sync.feed_versions.VERSION_WINDOW_SIZE", 3)

    assert fetch_changes(owner_client, limit=10) == expected_changes
