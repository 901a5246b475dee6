from tests.route_access.table import Row, allow_everyone, allow_signed_in, send_json

ROWS = [
    Row("GET", "/billing/status", allow_signed_in()),
    Row("GET", "/billing/offers", allow_everyone()),
    Row("GET", "/billing/credits", allow_signed_in()),
    Row("POST", "/billing/purchases", allow_signed_in(422), options=send_json({})),
    Row("POST", "/billing/app-store/notifications", allow_everyone(422), options=send_json({})),
]
