"""The open reports, grouped by item. The item that has waited longest comes first."""

from collections.abc import Iterable, Mapping, Sequence
from uuid import UUID

from sqlalchemy import func, select

from teamwright.context import Transaction
from teamwright.members.models import Member
from teamwright.members.schemas import MemberSummary
from teamwright.members.visibility import load_member_summaries
from teamwright.moderation.item_context import ItemContext, load_hidden_flags, load_item_contexts
from teamwright.moderation.models import Report, ReportStatus
from teamwright.moderation.schemas import ContextEntry, QueueItem, QueueReport, ReportedVersion
from teamwright.pagination import Page, PageRequest, fetch_page

IS_OPEN = Report.status == ReportStatus.OPEN


async def load_report_groups(
    db: Transaction, moderator: Member, page: PageRequest
) -> tuple[list[list[Report]], str | None]:
    """Return one page of items, each as its open reports, and the next cursor."""
    items = (
        select(Report.target_id, func.min(Report.created_at).label("opened_at"))
        .where(IS_OPEN, Report.author_id != moderator.id)
        .group_by(Report.target_id)
        .subquery()
    )
    sort_key = (items.c.opened_at, items.c.target_id)
    rows, next_cursor = await fetch_page(db, select(items), sort_key, page, descending=False)
    groups: dict[UUID, list[Report]] = {row.target_id: [] for row in rows}
    for report in await db.scalars(
        select(Report).where(IS_OPEN, Report.target_id.in_(groups)).order_by(Report.created_at)
    ):
        groups[report.target_id].append(report)
    # A group is empty when another moderator decided it between the two queries.
    return [reports for reports in groups.values() if reports], next_cursor


async def count_upheld_items(db: Transaction, author_ids: Iterable[UUID]) -> dict[UUID, int]:
    rows = await db.execute(
        select(Report.author_id, func.count(Report.target_id.distinct()))
        .where(Report.author_id.in_(author_ids), Report.status == ReportStatus.UPHELD)
        .group_by(Report.author_id)
    )
    return dict(rows.tuples().all())


def build_queue_item(
    reports: Sequence[Report],
    item_context: ItemContext,
    members: Mapping[UUID, MemberSummary],
    hidden_flags: Mapping[UUID, bool],
    upheld_counts: Mapping[UUID, int],
) -> QueueItem:
    first_report = reports[0]
    versions = dict.fromkeys((report.title, report.body) for report in reports)
    return QueueItem(
        target_type=first_report.target_type,
        target_id=first_report.target_id,
        author=members[first_report.author_id],
        posted_at=first_report.posted_at,
        versions=[ReportedVersion(title=title, body=body) for title, body in versions],
        parent_id=first_report.parent_id,
        parent_title=item_context.parent_title,
        context=[
            ContextEntry(author=members[author_id], body=body)
            for author_id, body in item_context.entries
        ],
        hidden=hidden_flags.get(first_report.target_id, False),
        is_deleted=first_report.target_id not in hidden_flags,
        upheld_item_count=upheld_counts.get(first_report.author_id, 0),
        reports=[
            QueueReport(
                id=report.id,
                reporter=members[report.reporter_id],
                reason=report.reason,
                created_at=report.created_at,
            )
            for report in reports
        ],
    )


async def list_queue_items(
    db: Transaction, moderator: Member, page: PageRequest
) -> Page[QueueItem]:
    groups, next_cursor = await load_report_groups(db, moderator, page)
    first_reports = [reports[0] for reports in groups]
    author_ids = {report.author_id for report in first_reports}
    item_contexts = await load_item_contexts(db, first_reports)
    members = await load_member_summaries(
        db,
        author_ids
        | {report.reporter_id for reports in groups for report in reports}
        | {author_id for item in item_contexts for author_id, _ in item.entries},
    )
    hidden_flags = await load_hidden_flags(db, [report.target_id for report in first_reports])
    upheld_counts = await count_upheld_items(db, author_ids)
    items = [
        build_queue_item(reports, item_context, members, hidden_flags, upheld_counts)
        for reports, item_context in zip(groups, item_contexts, strict=True)
    ]
    return Page(items=items, next_cursor=next_cursor)
