from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory

from lobbylark.database import TableModel, create_alembic_config


def test_models_match_the_migrations(engine):
    with engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), TableModel.metadata)

    assert differences == []


def test_migrations_have_a_single_head(engine):
    scripts = ScriptDirectory.from_config(create_alembic_config(engine))

    assert len(scripts.get_heads()) == 1
