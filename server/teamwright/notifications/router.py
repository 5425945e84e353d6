from uuid import UUID

from fastapi import APIRouter

from teamwright.context import Database
from teamwright.members.dependencies import CurrentMember
from teamwright.notifications import service
from teamwright.notifications.schemas import NotificationItem, UnreadNotifications
from teamwright.pagination import Page, Paging

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    db: Database, member: CurrentMember, page: Paging
) -> Page[NotificationItem]:
    return await service.list_notifications(db, member, page)


@router.get("/notifications/unread-count")
async def count_unread_notifications(db: Database, member: CurrentMember) -> UnreadNotifications:
    return await service.count_unread(db, member)


@router.post("/notifications/read")
async def mark_all_notifications_read(db: Database, member: CurrentMember) -> UnreadNotifications:
    await service.mark_all_read(db, member)
    return await service.count_unread(db, member)


@router.post("/notifications/{notification_id}/read")
async def mark_notification_read(
    db: Database, member: CurrentMember, notification_id: UUID
) -> UnreadNotifications:
    await service.mark_read(db, member, notification_id)
    return await service.count_unread(db, member)
