from io import BytesIO

from PIL import Image


def encode_image(image, format_name="JPEG", **options):
    output = BytesIO()
    image.save(output, format_name, **options)
    return output.getvalue()


def create_photo(size=(400, 300), format_name="JPEG"):
    return encode_image(Image.new("RGB", size, "white"), format_name)


def request_upload(account, byte_count, purpose="photo", plan_id=None):
    body = {"purpose": purpose, "byteCount": byte_count, "planId": plan_id and str(plan_id)}
    return account.request("POST", "/media", json=body)


def send_upload(account, content, **options):
    """Return the key of an upload that has not been completed."""
    target = request_upload(account, len(content), **options).raise_for_status().json()
    account.client.put(target["uploadUrl"], content=content).raise_for_status()
    return target["key"]


def complete_upload(account, key):
    return account.request("POST", f"/media/{key}/complete")


def upload_image(account, content=None, **options):
    key = send_upload(account, content or create_photo(), **options)
    complete_upload(account, key).raise_for_status()
    return key


def set_plan_picture(account, plan_id, key):
    body = {"thumbnailKey": key, "floorAreaCm2": 120_000}
    return account.request("PUT", f"/plans/{plan_id}/thumbnail", json=body)


def upload_plan_picture(account, plan_id):
    key = upload_image(account, purpose="plan_picture", plan_id=plan_id)
    set_plan_picture(account, plan_id, key).raise_for_status()
    return key


def get_media(account, key):
    return account.request("GET", f"/media/{key}")


def download_image(account, key):
    return Image.open(BytesIO(get_media(account, key).raise_for_status().content))
