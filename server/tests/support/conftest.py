import pytest

from faunaday.support.agents import grant_support_agent
from tests.requests import post_record
from tests.support.browser import Browser


@pytest.fixture
def create_browser(anonymous_client):
    return lambda: Browser(anonymous_client)


@pytest.fixture
def user_client(create_user_client):
    return create_user_client()


@pytest.fixture
def ticket_url(user_client):
    return post_record(user_client, "/support/tickets")["url"]


@pytest.fixture
def user_browser(create_browser, ticket_url):
    browser = create_browser()
    browser.get(ticket_url).raise_for_status()
    return browser


@pytest.fixture
def agent_client(create_user_client, app_database):
    http_client = create_user_client("Robin Hale")
    with app_database.begin_write() as db_session:
        grant_support_agent(db_session, email=http_client.email)
    return http_client


@pytest.fixture
def agent_browser(create_browser, agent_client):
    browser = create_browser()
    browser.submit_sign_in(agent_client.email).raise_for_status()
    return browser


@pytest.fixture
def conversation_id(user_browser):
    return user_browser.get_conversation_id()


@pytest.fixture
def user_socket(user_browser, conversation_id):
    """Has already received the empty history."""
    with user_browser.open_socket(conversation_id) as websocket:
        websocket.receive_json()
        yield websocket


@pytest.fixture
def agent_socket(agent_browser, conversation_id):
    with agent_browser.open_socket(conversation_id, "agent") as websocket:
        websocket.receive_json()
        yield websocket
