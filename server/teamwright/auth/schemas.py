import re
import unicodedata
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from teamwright.fields import SingleLine, Verbatim
from teamwright.members.schemas import OwnMember
from teamwright.schemas import Schema

CODE_LENGTH = 6


def normalize_email(value: str) -> str:
    try:
        return validate_email(value, check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise ValueError("Enter an email address like name@example.com.") from error


def normalize_code(value: str) -> str:
    code = re.sub(r"[\s-]", "", unicodedata.normalize("NFKC", value))
    if not re.fullmatch(rf"[0-9]{{{CODE_LENGTH}}}", code):
        raise ValueError("Enter the six digits from the email.")
    return code


Email = Annotated[
    str, Field(min_length=1, max_length=254), SingleLine, AfterValidator(normalize_email)
]
NewPassword = Annotated[str, Field(min_length=8, max_length=128), Verbatim]
ExistingPassword = Annotated[str, Field(min_length=1, max_length=128), Verbatim]


class SignUpRequest(Schema):
    email: Email
    password: NewPassword


class LoginRequest(Schema):
    email: Email
    password: ExistingPassword


class CodeRequest(Schema):
    email: Email


class CodeVerification(Schema):
    challenge_id: UUID
    code: Annotated[str, Field(max_length=32), Verbatim, AfterValidator(normalize_code)]


class PasswordChange(Schema):
    password: NewPassword
    current_password: ExistingPassword | None = None


class ChallengeResponse(Schema):
    challenge_id: UUID


class SignInResponse(Schema):
    token: str
    member: OwnMember
