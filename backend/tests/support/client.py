from uuid import uuid4


class Client:
    """One phone: calls the API with its session, and refreshes an expired access token."""

    def __init__(self, app, session=None):
        self.app = app
        self.session = session
        # Rate limits count per address, so each phone gets its own.
        self.address = uuid4().hex

    @property
    def id(self):
        return self.session["user"]["id"]

    def request(self, method, path, json=None, *, token=None, headers=None, **options):
        """Send a request and return the response, whatever its status."""
        sent_token = token or (self.session and self.session["accessToken"])
        authorization = {"Authorization": f"Bearer {sent_token}"} if sent_token else {}
        response = self.app.test_client().open(
            path,
            method=method,
            headers={**authorization, **(headers or {})},
            environ_base={"REMOTE_ADDR": self.address},
            **({} if json is None else {"json": json}),
            **options,
        )
        if self.session and not token and get_error(response) == (401, "invalid_token"):
            self.session = expect_success(self.refresh())
            token = self.session["accessToken"]
            return self.request(method, path, json, token=token, headers=headers, **options)
        return response

    def refresh(self):
        return self.request("POST", "/auth/refresh", token=self.session["refreshToken"])

    # These return the JSON body, and fail the test unless the status is 2xx.

    def get(self, path, **options):
        return expect_success(self.request("GET", path, **options))

    def post(self, path, json=None, **options):
        return expect_success(self.request("POST", path, json, **options))

    def put(self, path, json=None):
        return expect_success(self.request("PUT", path, json))

    def patch(self, path, json):
        return expect_success(self.request("PATCH", path, json))

    def delete(self, path):
        return expect_success(self.request("DELETE", path))

    def get_error(self, method, path, json=None, **options):
        """Send a request and return its status and errorCode."""
        return get_error(self.request(method, path, json, **options))

    def get_bed(self, bed_id):
        return next(bed for bed in self.get("/board")["beds"] if bed["id"] == bed_id)

    def get_bed_ids(self):
        return {bed["id"] for bed in self.get("/board")["beds"]}

    def write_bed(self, bed_id, **body):
        """Write one bed and return the outcome."""
        return self.patch(f"/beds/{bed_id}", body)["outcomes"][0]["outcome"]

    def clean_beds(self, bed_ids, **stamp):
        changes = [{"bedId": bed_id, "cleanStatus": "clean"} for bed_id in bed_ids]
        return self.patch("/beds", {"changes": changes, **stamp})


def expect_success(response):
    assert 200 <= response.status_code < 300, f"{response.status_code}: {response.text}"
    return response.json if response.data else None


def get_error(response):
    error_code = response.json["errorCode"] if response.status_code >= 400 else None
    return response.status_code, error_code
