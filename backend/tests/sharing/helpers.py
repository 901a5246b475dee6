from contextlib import contextmanager

from roomwright.accounts.models import User
from roomwright.catalog.assets import keys
from roomwright.catalog.families import get_model_key
from tests.plans.helpers import Device

UNKNOWN_TOKEN = "x" * 32


def request_link(device, mode):
    return device.account.request("POST", f"{device.url}/links", json={"mode": mode})


def create_link(device, mode):
    return request_link(device, mode).raise_for_status().json()["token"]


def revoke_link(device, token):
    device.account.request("DELETE", f"/links/{token}").raise_for_status()


def join_plan(account, token):
    """Return a device of `account` that is up to date with the link's plan."""
    summary = account.request("POST", f"/shared/{token}/join").raise_for_status().json()
    return Device(account, summary["id"], summary["version"])


def leave_plan(device):
    device.account.request("DELETE", f"{device.url}/membership").raise_for_status()


def set_display_name(session, account, display_name):
    session.get_one(User, account.id).display_name = display_name
    session.commit()


def store_model(media_storage, product):
    """Return the key of the product's model, which is then served without a build."""
    model_key = get_model_key(product.model.family, product.model.parameters)
    media_storage.write_object(keys.get_glb_key(model_key), b"model", keys.GLB_CONTENT_TYPE)
    return model_key


@contextmanager
def open_socket(client, plan_id, hello):
    with client.websocket_connect(f"/plans/{plan_id}/live") as socket:
        socket.send_json(hello)
        yield socket


@contextmanager
def follow_plan(client, device, link_token=None):
    """Yield a socket of `device`, or of the holder of `link_token`, after its first message."""
    hello = {"accessToken": device.account.access_token, "deviceId": device.id}
    with open_socket(
        client, device.plan_id, {"linkToken": link_token} if link_token else hello
    ) as socket:
        assert socket.receive_json()["type"] == "state"
        yield socket


def receive_matching(socket, is_match):
    while not is_match(message := socket.receive_json()):
        assert message["type"] != "heartbeat", "The expected message did not arrive."
    return message


def receive_update(socket):
    """Return the next message that is not about presence."""
    return receive_matching(socket, lambda message: message["type"] != "presence")
