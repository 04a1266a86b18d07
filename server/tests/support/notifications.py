def build_push_token(user):
    return f"ExponentPushToken[{user.session_id}]"


async def register_device(client, user, *, token=None):
    body = {"token": token or build_push_token(user), "platform": "ios"}
    response = await client.put("/device-tokens", json=body, headers=user.headers)
    response.raise_for_status()


def get_pushes(adapters, user):
    """Return the pushes sent to the device that `register_device` registered for this session."""
    return [push for push in adapters.push_sender.sent_messages if push.token == build_push_token(user)]


def get_mails(adapters, user):
    return [mail for mail in adapters.mail_sender.sent_messages if mail.recipient_address == user.email]
