from concurrent.futures import ThreadPoolExecutor


def post_record(http_client, path, **body):
    response = http_client.post(path, json=body)
    assert response.status_code == 201, response.text
    return response.json()


def patch_organisation(http_client, **fields):
    return http_client.patch(f"/organisations/{http_client.org_id}", json=fields)


def fetch_feed_page(http_client, **parameters):
    response = http_client.get("/sync/changes", params=parameters)
    assert response.status_code == 200, response.text
    return response.json()


def fetch_changes(http_client, **parameters):
    return fetch_feed_page(http_client, **parameters)["changes"]


def get_error(response):
    return response.status_code, response.json().get("code")


def post_concurrently(path, requests):
    """Send every (http_client, body) pair at the same time, and return the responses."""
    with ThreadPoolExecutor(len(requests)) as executor:
        futures = [
            executor.submit(http_client.post, path, json=body) for http_client, body in requests
        ]
    return [future.result() for future in futures]
