from contextlib import contextmanager

from sqlalchemy import event, select

from topsheet.extensions import db


def load_rows(app, model, **filters):
    with app.app_context():
        statement = select(model).filter_by(**filters).order_by(model.created_at)
        return db.session.scalars(statement).all()


@contextmanager
def record_queries(app):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    with app.app_context():
        engine = db.engine
    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
