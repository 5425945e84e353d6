"""Load the starter tags and the cities."""

import csv
import gzip
from pathlib import Path

import sqlalchemy as sa
from alembic import op

from teamwright.text import normalize_key

revision = "0003"
down_revision = "0002"

DATA_DIRECTORY = Path(__file__).parents[1] / "data"


def read_ranks(file_name: str) -> dict[str, int]:
    names = (DATA_DIRECTORY / file_name).read_text(encoding="utf-8").splitlines()
    return {name: rank for rank, name in enumerate(names)}


def insert_tags() -> None:
    skill_ranks = read_ranks("skills.txt")
    interest_ranks = read_ranks("interests.txt")
    rows = [
        {
            "key": normalize_key(name),
            "name": name,
            "skill_rank": skill_ranks.get(name),
            "interest_rank": interest_ranks.get(name),
        }
        for name in skill_ranks | interest_ranks
    ]
    op.bulk_insert(sa.table("tags", *map(sa.column, rows[0])), rows)


def insert_cities() -> None:
    with gzip.open(DATA_DIRECTORY / "cities.tsv.gz", "rt", encoding="utf-8") as file:
        rows = [
            {
                "key": normalize_key(row["name"]),
                "name": row["name"],
                "country": row["country"],
                "population": int(row["population"]),
                "lat": float(row["lat"]),
                "lng": float(row["lng"]),
            }
            for row in csv.DictReader(file, delimiter="\t")
        ]
    op.bulk_insert(sa.table("cities", *map(sa.column, rows[0])), rows)


def upgrade() -> None:
    insert_tags()
    insert_cities()


def downgrade() -> None:
    op.execute("DELETE FROM cities")
    op.execute("DELETE FROM tags")
