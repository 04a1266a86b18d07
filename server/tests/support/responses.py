def get_refusal(response):
    """Return the status and error code, for one comparison that shows both on failure."""
    return response.status_code, response.json().get("code")


def get_item_ids(response):
    return [item["id"] for item in response.json()["items"]]
