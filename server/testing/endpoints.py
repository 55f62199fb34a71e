"""API calls for Django's test client and for `HttpClient` alike."""

import json


def post_json_text(client, text):
    return client.post("/sync/push", text, content_type="application/json")


def post_records(client, records):
    return post_json_text(client, json.dumps({"records": records}))


def push_records(client, records):
    """Returns the rejected records of a push, which must succeed."""
    response = post_records(client, records)
    assert response.status_code == 200, response.content
    return response.json()["rejectedRecords"]


def get_page(client, since=None):
    return client.get("/sync/pull", {} if since is None else {"since": since})


def pull_page(client, since=None):
    """Returns the body of a pull, which must succeed."""
    response = get_page(client, since)
    assert response.status_code == 200, response.content
    return response.json()


def pull_records(client, since=None):
    """Returns the records of every page after `since`."""
    page = pull_page(client, since)
    return page["records"] + (pull_records(client, page["cursor"]) if page["hasMore"] else [])


def put_photo(client, photo_id, content):
    return client.put(f"/media/{photo_id}", content, content_type="image/jpeg")


def get_photo(client, photo_id, **query):
    return client.get(f"/media/{photo_id}", query)
