from uuid import uuid4

from dev.plan_entities import create_changes
from tests.catalog.sample_products import FREE_SOFA


def create_item(product=FREE_SOFA, **overrides):
    return {
        "id": "item",
        "productId": product.id,
        "variant": None,
        "x": 120.5,
        "y": 80,
        "rotationDeg": 15,
        "widthCm": product.size.width,
        "depthCm": product.size.depth,
        "heightCm": product.size.height,
        "elevationCm": 0,
        "color": "#35583F",
        "locked": False,
        "updatedAt": 1,
    } | overrides


def get_ids(entities):
    return [entity["id"] for entity in entities]


class Device:
    """One device's view of one plan: its id, base version and operation numbering."""

    def __init__(self, account, plan_id=None, base_version=0):
        self.account = account
        self.id = str(uuid4())
        self.plan_id = plan_id or str(uuid4())
        self.url = f"/plans/{self.plan_id}"
        self.base_version = base_version
        self.sequence_number = 0

    def create_body(self, *change_sets):
        operations = []
        for changes in change_sets:
            self.sequence_number += 1
            operations.append({"sequenceNumber": self.sequence_number, "changes": changes})
        return {
            "deviceId": self.id,
            "baseVersion": self.base_version,
            "name": "Flat",
            "operations": operations,
        }

    def send_body(self, body):
        """Send `body` without advancing the base, as if the response were lost."""
        return self.account.request("PUT", self.url, json=body)

    def save_batch(self, *change_sets):
        response = self.send_body(self.create_body(*change_sets))
        if response.is_success:
            self.base_version = response.json()["plan"]["version"]
        return response

    def save(self, **changes):
        return self.save_batch(create_changes(**changes))

    def create_peer(self):
        """Return another device of the same account at the same base version."""
        return Device(self.account, self.plan_id, self.base_version)

    def get_snapshot(self):
        return self.account.get_json(self.url)["changes"]

    def get_summary(self):
        return self.account.get_json(self.url)["plan"]


def create_plan(account, **changes):
    device = Device(account)
    device.save(**changes).raise_for_status()
    return device


def duplicate_plan(device, copy_id=None):
    body = {"id": copy_id or str(uuid4()), "name": "Flat (copy)"}
    return device.account.request("POST", f"{device.url}/duplicate", json=body)


def delete_plan(device):
    return device.account.request("DELETE", device.url)


def restore_plan(device):
    return device.account.request("POST", f"{device.url}/restore")


def rename_plan(device, name):
    return device.account.request("PATCH", device.url, json={"name": name})
