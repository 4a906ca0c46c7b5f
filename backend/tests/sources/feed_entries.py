"""Builders of upstream entries."""

from datetime import UTC, datetime

KICKOFF_AT = datetime(2027, 1, 16, 14, 30, tzinfo=UTC)


def build_openligadb_entry(home="FC Bayern München", away="Borussia Dortmund", round_number=17, **fields):
    return {
        "matchDateTime": "2027-01-16T15:30:00",
        "matchDateTimeUTC": "2027-01-16T14:30:00Z",
        "group": {"groupOrderID": round_number},
        "team1": {"teamName": home},
        "team2": {"teamName": away},
        "matchIsFinished": False,
        "matchResults": [],
        "goals": [],
        **fields,
    }


def build_result(result_type_id, home, away):
    return {"resultTypeID": result_type_id, "pointsTeam1": home, "pointsTeam2": away}


def build_goals(*totals):
    return [{"scoreTeam1": home, "scoreTeam2": away} for home, away in totals]


def build_football_json_entry(**fields):
    return {"round": "Matchday 18", "date": "2027-01-16", "team1": "Kasimpasa", "team2": "Besiktas", **fields}
