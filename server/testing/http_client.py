import requests

REQUEST_TIMEOUT_SECONDS = 60


class HttpClient:
    """Calls a server process through the interface of Django's test client."""

    def __init__(self, base_url, headers=None):
        self.base_url = base_url
        # Production settings redirect a request that no TLS proxy has forwarded.
        self.headers = {"X-Forwarded-Proto": "https", **(headers or {})}

    def get(self, path, query=None):
        return self._send_request("GET", path, params=query)

    def post(self, path, data, content_type):
        return self._send_request("POST", path, content_type, data=data)

    def put(self, path, data, content_type):
        return self._send_request("PUT", path, content_type, data=data)

    def _send_request(self, method, path, content_type=None, **options):
        return requests.request(
            method,
            self.base_url + path,
            headers={**self.headers, "Content-Type": content_type},
            timeout=REQUEST_TIMEOUT_SECONDS,
            allow_redirects=False,
            **options,
        )
