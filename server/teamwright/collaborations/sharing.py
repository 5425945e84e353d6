from uuid import UUID

from teamwright.config import Settings

SHARE_PATH = "/share/collaborations/{collaboration_id}"


def get_share_url(settings: Settings, collaboration_id: UUID) -> str:
    """Return the web address of a page that opens the collaboration in the app."""
    return settings.build_public_url(SHARE_PATH.format(collaboration_id=collaboration_id))
