def test_privacy_policy_requires_no_sign_in(anonymous_client):
    response = anonymous_client.get("/privacy")

    assert "<h1>Privacy policy</h1>" in response.text


def test_privacy_policy_redirects_to_configured_url(anonymous_client, app_settings):
    app_settings.privacy_policy_url = "https://example.com/legal/privacy"

    response = anonymous_client.get("/privacy", follow_redirects=False)

    assert response.headers["Location"] == "https://example.com/legal/privacy"
