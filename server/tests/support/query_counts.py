from sqlalchemy import event


async def count_queries(context, send_request):
    """Return how many SQL statements a GET request runs."""
    statements = []

    def record_statement(_connection, _cursor, sql, *_):
        statements.append(sql)

    engine = context.database.read_engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        (await send_request()).raise_for_status()
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)
