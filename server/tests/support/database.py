from contextlib import contextmanager

from sqlalchemy import event

from teamwright.context import open_transaction


async def execute_statement(context, statement):
    """Run `statement` in its own transaction and return the buffered result."""
    async with open_transaction(context) as db:
        return await db.execute(statement)


@contextmanager
def record_queries(context):
    """Yield a list that receives the SQL of each query executed inside the block."""
    queries = []

    def record_query(_connection, _cursor, statement, *_):
        queries.append(statement)

    event.listen(context.engine.sync_engine, "before_cursor_execute", record_query)
    try:
        yield queries
    finally:
        event.remove(context.engine.sync_engine, "before_cursor_execute", record_query)
