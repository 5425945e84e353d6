"""The web link to a collaboration."""

from uuid import UUID

from teamwright.config import Settings

SHARE_PATH = "/share/collaborations/{collaboration_id}"


def get_share_url(settings: Settings, collaboration_id: UUID) -> str:
    base_url = str(settings.public_url).removesuffix("/")
    return base_url + SHARE_PATH.format(collaboration_id=collaboration_id)
