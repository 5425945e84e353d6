from fastapi import APIRouter, Depends, Request

from teamwright.auth import service
from teamwright.auth.challenges import create_challenge
from teamwright.auth.schemas import (
    ChallengeResponse,
    CodeRequest,
    CodeVerification,
    LoginRequest,
    PasswordChange,
    SignInResponse,
    SignUpRequest,
)
from teamwright.auth.throttling import record_address_attempt
from teamwright.context import Database
from teamwright.members.dependencies import CurrentIdentity
from teamwright.members.models import Session
from teamwright.members.sessions import revoke_sessions

router = APIRouter(prefix="/auth", tags=["auth"])


async def throttle_client_address(db: Database, request: Request) -> None:
    await record_address_attempt(db, request.client.host if request.client else "")


THROTTLED = [Depends(throttle_client_address)]


@router.post("/signup", dependencies=THROTTLED)
async def sign_up(db: Database, body: SignUpRequest) -> ChallengeResponse:
    return ChallengeResponse(challenge_id=await create_challenge(db, body.email, body.password))


@router.post("/code/request", dependencies=THROTTLED)
async def request_code(db: Database, body: CodeRequest) -> ChallengeResponse:
    return ChallengeResponse(challenge_id=await create_challenge(db, body.email))


@router.post("/code/verify", dependencies=THROTTLED)
async def verify_code(db: Database, body: CodeVerification) -> SignInResponse:
    return await service.sign_in_with_code(db, body)


@router.post("/login", dependencies=THROTTLED)
async def log_in(db: Database, body: LoginRequest) -> SignInResponse:
    return await service.sign_in_with_password(db, body)


@router.post("/logout", status_code=204)
async def log_out(db: Database, identity: CurrentIdentity) -> None:
    await revoke_sessions(db, Session.id == identity.session_id)


@router.post("/logout-others", status_code=204)
async def log_out_other_devices(db: Database, identity: CurrentIdentity) -> None:
    await service.revoke_other_sessions(db, identity)


@router.put("/password", status_code=204)
async def change_password(db: Database, identity: CurrentIdentity, body: PasswordChange) -> None:
    """Set the password and revoke every other session."""
    await service.change_password(db, identity, body)
