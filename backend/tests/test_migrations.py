from alembic import command

from dev.database import create_alembic_config, create_temporary_database


def test_migrations_match_the_models(database_url):
    """`check` raises if autogenerate finds a difference."""
    command.check(create_alembic_config(database_url))


def test_migrations_can_be_reverted_and_reapplied():
    with create_temporary_database() as database_url:
        config = create_alembic_config(database_url)

        command.downgrade(config, "base")
        command.upgrade(config, "head")

        command.check(config)
