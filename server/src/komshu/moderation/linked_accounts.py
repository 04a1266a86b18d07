"""Finds the `users` rows of one person.

Someone who deletes their account while reported, and signs up again, has several rows with one
`auth_id_hash`. At most one of them is not deleted.
"""

from uuid import UUID

from sqlalchemy import CompoundSelect, SQLColumnExpression, select
from sqlalchemy.orm import aliased

from komshu.models.users import User

Account = aliased(User)
LinkedAccount = aliased(User)


def select_linked_account_ids(user_id: UUID | SQLColumnExpression[UUID]) -> CompoundSelect[UUID]:
    """Select `user_id` itself and the same person's other accounts."""
    own_id = select(Account.id).where(Account.id == user_id)
    linked_ids = (
        select(LinkedAccount.id)
        .join(Account, Account.auth_id_hash == LinkedAccount.auth_id_hash)
        .where(Account.id == user_id)
    )
    return own_id.union(linked_ids)
