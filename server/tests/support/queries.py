from sqlalchemy import event


def count_queries(context, function):
    statements = []

    def record_statement(_connection, _cursor, statement, *_rest):
        statements.append(statement)

    event.listen(context.engine, "before_cursor_execute", record_statement)
    function()
    event.remove(context.engine, "before_cursor_execute", record_statement)
    return len(statements)
