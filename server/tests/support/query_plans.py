from sqlalchemy import event, text


async def analyze_tables(context):
    async with context.database.read_engine.connect() as connection:
        await connection.execute(text("ANALYZE"))


async def explain_statement(context, statement, parameters=None):
    """Return the root of the EXPLAIN ANALYZE plan of the SQL and bind values that the statement sends."""
    sent_queries = []

    def record_query(_connection, _cursor, sql, bind_values, *_):
        sent_queries.append((sql, bind_values))

    async with context.database.read_engine.connect() as connection:
        event.listen(connection.sync_connection, "before_cursor_execute", record_query)
        await connection.execute(statement, parameters)
        [(sql, bind_values)] = sent_queries
        result = await connection.exec_driver_sql(
            f"EXPLAIN (ANALYZE, BUFFERS, FORMAT JSON) {sql}", bind_values
        )
        return result.scalar_one()[0]["Plan"]


async def count_listing_reads(connection):
    """Return the rows of `listings` that the connection has read. Within a transaction it only rises."""
    return await connection.scalar(
        text("SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables WHERE relname = 'listings'")
    )


def list_plan_nodes(plan):
    return [plan, *(node for child in plan.get("Plans", []) for node in list_plan_nodes(child))]
