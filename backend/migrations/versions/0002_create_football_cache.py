"""Create the football cache."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "football_feed_states",
        sa.Column("league_id", sa.String(), primary_key=True),
        sa.Column("url_digest", sa.String(), nullable=False),
        sa.Column("next_refresh_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_success_at", sa.DateTime(timezone=True)),
        sa.Column("failure_count", sa.Integer(), nullable=False),
    )
    op.create_table(
        "football_matches",
        sa.Column("id", sa.String(), primary_key=True),
        sa.Column("league_id", sa.String(), nullable=False),
        sa.Column("season_year", sa.Integer(), nullable=False),
        sa.Column("home_club_id", sa.String(), index=True),
        sa.Column("away_club_id", sa.String(), index=True),
        sa.Column("home_name", sa.String(), nullable=False),
        sa.Column("away_name", sa.String(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("kickoff_at", sa.DateTime(timezone=True)),
        sa.Column("is_finished", sa.Boolean(), nullable=False),
        sa.Column("is_postponed", sa.Boolean(), nullable=False),
        sa.Column("score_home", sa.Integer()),
        sa.Column("score_away", sa.Integer()),
    )


def downgrade() -> None:
    op.drop_table("football_matches")
    op.drop_table("football_feed_states")
