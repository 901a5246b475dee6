EMAIL = "ada@example.com"
PASSWORD = "correct horse"
NEW_PASSWORD = "battery staple"


def register(client, **overrides):
    body = {"email": EMAIL, "password": PASSWORD, "displayName": "Ada", "units": "metric"}
    return client.post("/auth/register", json=body | overrides)


def log_in(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def refresh(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def create_headers(tokens):
    return {"Authorization": f"Bearer {tokens['accessToken']}"}


def get_account(client, tokens):
    return client.get("/account", headers=create_headers(tokens))
