"""Route parameters that identify the caller."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from teamwright.context import Database
from teamwright.errors import ForbiddenError
from teamwright.members.models import Member
from teamwright.members.sessions import Identity, InvalidSessionError, authenticate_token

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def require_identity(db: Database, credentials: Credentials) -> Identity:
    if credentials is None:
        raise InvalidSessionError
    return await authenticate_token(db, credentials.credentials)


CurrentIdentity = Annotated[Identity, Depends(require_identity)]


async def require_onboarded_member(identity: CurrentIdentity) -> Member:
    if not identity.member.is_onboarded:
        raise ForbiddenError("onboarding_required", "Add your name and a skill first.")
    return identity.member


async def find_member(db: Database, credentials: Credentials) -> Member | None:
    if credentials is None:
        return None
    return (await authenticate_token(db, credentials.credentials)).member


CurrentMember = Annotated[Member, Depends(require_onboarded_member)]
OptionalMember = Annotated[Member | None, Depends(find_member)]
