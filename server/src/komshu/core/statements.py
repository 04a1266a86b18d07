"""Parts for statements that are built once, at import, and take their values as parameters.

SQLAlchemy takes longer to build a statement than PostgreSQL to run it, so frequent ones are constants.
"""

from typing import Any

from sqlalchemy import ColumnElement, Uuid, any_, bindparam
from sqlalchemy.dialects.postgresql import ARRAY

USER_ID = bindparam("user_id", type_=Uuid)
VIEWER_ID = bindparam("viewer_id", type_=Uuid)
LISTING_ID = bindparam("listing_id", type_=Uuid)
OFFER_ID = bindparam("offer_id", type_=Uuid)
# Unlike IN, an array gives one prepared statement for any number of ids.
ANY_OF_IDS: ColumnElement[Any] = any_(bindparam("ids", type_=ARRAY(Uuid)))
