from komshu.core.text_folding import fold_text
from komshu.integrations.identity import Identity

ACCOUNT_TOKEN_PREFIX = "dev:"
DEFAULT_ACCOUNT_NAME = "guest"


def build_fake_identity(account_name: str) -> Identity:
    mailbox_name = fold_text(account_name).replace(" ", ".")
    return Identity(
        subject=f"{ACCOUNT_TOKEN_PREFIX}{account_name}",
        verified_email=f"{mailbox_name}@example.com",
        name=account_name.capitalize(),
    )


class FakeIdentityVerifier:
    """Signs `dev:<name>` in as that account, and any other token as one fixed account."""

    def __init__(self) -> None:
        self.error: Exception | None = None

    async def verify_id_token(self, id_token: str) -> Identity:
        if self.error:
            raise self.error
        is_account_token = id_token.startswith(ACCOUNT_TOKEN_PREFIX)
        return build_fake_identity(
            id_token.removeprefix(ACCOUNT_TOKEN_PREFIX) if is_account_token else DEFAULT_ACCOUNT_NAME
        )
