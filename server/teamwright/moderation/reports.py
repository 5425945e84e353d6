from dataclasses import asdict
from datetime import timedelta

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.dialects.postgresql import insert

from teamwright.community.models import Post, Thread
from teamwright.community.review import hide_post, lock_post
from teamwright.context import Transaction
from teamwright.errors import ConflictError, ForbiddenError
from teamwright.members.models import Member
from teamwright.moderation.evidence import collect_evidence
from teamwright.moderation.models import Report, ReportStatus, ReportTargetType
from teamwright.moderation.schemas import ReportCreate, ReportTarget
from teamwright.rate_limits.service import RateLimit, consume_rate_limit

REPORT_COUNT_TO_HIDE = 3
REPORTS_PER_MEMBER = RateLimit(
    "reports", 60, timedelta(hours=1), "You've sent a lot of reports. Try again in an hour."
)


def is_open_report_on(target: ReportTarget) -> ColumnElement[bool]:
    return and_(
        Report.target_type == target.target_type,
        Report.target_id == target.target_id,
        Report.status == ReportStatus.OPEN,
    )


async def lock_reported_post(db: Transaction, report: Report) -> tuple[Thread, Post] | None:
    """Return None unless `report` is about a thread or an answer that still exists."""
    if report.target_type not in (ReportTargetType.THREAD, ReportTargetType.ANSWER):
        return None
    return await lock_post(db, report.parent_id or report.target_id, report.target_id)


async def create_report(db: Transaction, reporter: Member, content: ReportCreate) -> Report:
    await consume_rate_limit(db, REPORTS_PER_MEMBER, reporter.id)
    evidence = await collect_evidence(db, reporter, content.target_type, content.target_id)
    if evidence.author_id == reporter.id:
        raise ForbiddenError("own_item", "You can't report yourself or something you wrote.")
    report = await db.scalar(
        insert(Report)
        .values(reporter_id=reporter.id, **dict(content), **asdict(evidence))
        .on_conflict_do_nothing()
        .returning(Report)
    )
    if report is None:
        raise ConflictError("already_reported", "You've already reported this.")

    if locked_post := await lock_reported_post(db, report):
        open_counts = await db.scalars(select(func.count()).where(is_open_report_on(content)))
        if open_counts.one() >= REPORT_COUNT_TO_HIDE:
            await hide_post(db, *locked_post)
    return report
