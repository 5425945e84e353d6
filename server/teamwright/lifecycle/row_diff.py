"""Compares an edited list of roles or milestones with the list that the edit started from."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar
from uuid import UUID, uuid4, uuid5

from teamwright.errors import InvalidInputError
from teamwright.lifecycle.inputs import PlannedMilestone, RoleInput

RowInput = TypeVar("RowInput", RoleInput, PlannedMilestone)


@dataclass(frozen=True)
class RowEdit(Generic[RowInput]):
    stored_id: UUID
    index: int
    fields: RowInput
    changed_fields: set[str]


@dataclass(frozen=True)
class RowDiff(Generic[RowInput]):
    edits: list[RowEdit[RowInput]]
    deleted_ids: list[UUID]
    # The stored rows that were added after the edit started. They are kept.
    concurrent_ids: list[UUID]


def check_row_limit(diff: RowDiff[RowInput], field_name: str, limit: int) -> None:
    row_count = len(diff.edits) + len(diff.concurrent_ids)
    if row_count > limit:
        message = (
            f"With those added since you opened this form, there would be {row_count}"
            f" {field_name}. The limit is {limit}."
        )
        raise InvalidInputError({field_name: message})


def find_changed_fields(row: RowInput, base_row: RowInput | None) -> set[str]:
    names = {name for name, value in row if base_row is None or value != getattr(base_row, name)}
    return names - {"id"}


def diff_rows(
    collaboration_id: UUID,
    stored_ids: Collection[UUID],
    base_rows: Sequence[RowInput] | None,
    edited_rows: Sequence[RowInput],
) -> RowDiff[RowInput]:
    """Return the changes that take `base_rows` to `edited_rows`, in terms of the stored rows.

    A row that was deleted concurrently is added again only if it was edited. Without
    `base_rows`, `edited_rows` replaces every stored row.
    """

    def get_stored_id(row: RowInput) -> UUID:
        if row.id is None:
            return uuid4()
        # Deriving a new row's id makes a retry update that row instead of duplicating it.
        return row.id if row.id in stored_ids else uuid5(collaboration_id, str(row.id))

    base_by_id = {get_stored_id(row): row for row in base_rows or []}
    edits: dict[UUID, RowEdit[RowInput]] = {}
    for index, row in enumerate(edited_rows):
        stored_id = get_stored_id(row)
        base_row = base_by_id.get(stored_id)
        if stored_id in stored_ids:
            edits[stored_id] = RowEdit(stored_id, index, row, find_changed_fields(row, base_row))
        elif row != base_row:
            edits[stored_id] = RowEdit(stored_id, index, row, find_changed_fields(row, None))

    omitted_ids = [row_id for row_id in stored_ids if row_id not in edits]
    deleted_ids = [row_id for row_id in omitted_ids if base_rows is None or row_id in base_by_id]
    concurrent_ids = [row_id for row_id in omitted_ids if row_id not in deleted_ids]
    return RowDiff(list(edits.values()), deleted_ids, concurrent_ids)
