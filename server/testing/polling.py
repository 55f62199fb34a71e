import time


def wait_until(predicate, timeout_seconds=60):
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Predicate was still false after {timeout_seconds} seconds.")
        time.sleep(0.05)
