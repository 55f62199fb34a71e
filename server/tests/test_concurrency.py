from concurrent.futures import ThreadPoolExecutor

from identity.models import Owner
from testing.endpoints import get_photo, pull_page, pull_records, push_records, put_photo
from testing.images import build_jpeg, decode_image
from testing.records import build_record, build_records, generate_id

THREAD_COUNT = 6


def list_sorted_ids(records):
    return sorted(record["id"] for record in records)


def pull_until_done(client, futures):
    """Follows the cursor while `futures` run, and returns every record that was pulled."""
    records = []
    cursor = None
    while not all(future.done() for future in futures):
        page = pull_page(client, cursor)
        records += page["records"]
        cursor = page["cursor"]
    return records + pull_records(client, cursor)


def test_client_that_pulls_during_concurrent_pushes_misses_no_record(server, owner_key):
    client = server.create_client(owner_key)
    # Without the owner's lock, a small push would commit before a large one that started earlier.
    batches = [build_records(record_count) for record_count in [200, 1, 1] * 20]

    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        futures = [executor.submit(push_records, client, batch) for batch in batches]
        pulled_records = pull_until_done(client, futures)

    pushed_records = [record for batch in batches for record in batch]
    assert list_sorted_ids(pulled_records) == list_sorted_ids(pushed_records)


def test_concurrent_edits_leave_the_newest_version(server, owner_key):
    client = server.create_client(owner_key)
    record_id = generate_id()
    timestamps = [f"2026-03-04T12:00:{second:02}.000Z" for second in range(30, 0, -1)]
    versions = [build_record(id=record_id, updated_at=timestamp) for timestamp in timestamps]

    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        list(executor.map(lambda version: push_records(client, [version]), versions))

    assert pull_records(client) == [versions[0]]
    assert Owner.objects.get().record_count == 1


def test_concurrent_uploads_of_one_photo_all_succeed(server, owner_key):
    client = server.create_client(owner_key)
    photo_id = generate_id()
    uploads = [build_jpeg((800, 600))] * THREAD_COUNT

    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        responses = list(executor.map(lambda upload: put_photo(client, photo_id, upload), uploads))

    assert {response.status_code for response in responses} == {204}
    assert decode_image(get_photo(client, photo_id, size="thumbnail").content).size == (400, 300)
