from teamwright.context import Transaction
from teamwright.members.models import PrivacyField
from teamwright.members.schemas import MemberProfile
from teamwright.profiles.evidence import count_teammates, list_held_roles
from teamwright.profiles.schemas import KindPoints, TrustSummary
from teamwright.trust.history import TrustHistory, load_history
from teamwright.trust.ledger import CAPS, MAX_SCORE, POINTS
from teamwright.trust.models import TrustEventKind
from teamwright.trust.track_record import load_track_records

PRIVACY_FIELD_BY_KIND = {
    TrustEventKind.COLLAB_COMPLETED: PrivacyField.COLLABORATIONS,
    TrustEventKind.TASK_DONE: PrivacyField.COLLABORATIONS,
    TrustEventKind.ENDORSEMENT: PrivacyField.ENDORSEMENTS,
}


def build_kind_points(
    kind: TrustEventKind, history: TrustHistory, profile: MemberProfile
) -> KindPoints:
    privacy_field = PRIVACY_FIELD_BY_KIND.get(kind)
    is_visible = privacy_field is None or privacy_field in profile.visible_fields
    return KindPoints(
        kind=kind,
        points_per_event=POINTS[kind],
        cap=CAPS.get(kind),
        points=history.points_by_kind[kind] if is_visible else None,
    )


async def load_trust_summary(db: Transaction, profile: MemberProfile) -> TrustSummary:
    history = await load_history(db, profile.id)
    track_records = await load_track_records(db, [profile])
    has_collaborations = PrivacyField.COLLABORATIONS in profile.visible_fields
    return TrustSummary(
        **dict(track_records[profile.id]),
        trust_score=profile.trust_score,
        max_score=MAX_SCORE,
        history=history.daily_scores,
        points_by_kind=[build_kind_points(kind, history, profile) for kind in TrustEventKind],
        teammate_count=await count_teammates(db, profile.id) if has_collaborations else None,
        roles_held=await list_held_roles(db, profile.id) if has_collaborations else None,
    )
