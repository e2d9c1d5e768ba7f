import pytest


@pytest.fixture
def animal_id(create_animal):
    return create_animal()["id"]


@pytest.fixture
def list_stored_files(app_settings):
    return lambda: sorted(app_settings.media_directory.glob("*/*"))
