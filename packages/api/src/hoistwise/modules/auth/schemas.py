import re
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field

from hoistwise import limits
from hoistwise.schemas import ApiModel, Timestamp


def remove_separators(value: object) -> object:
    return re.sub(r"[\s-]", "", value) if isinstance(value, str) else value


Email = Annotated[EmailStr, AfterValidator(str.lower)]
Code = Annotated[
    str,
    Field(pattern=rf"^[0-9]{{{limits.SIGN_IN_CODE_LENGTH}}}$"),
    BeforeValidator(remove_separators),
]


class CodeRequest(ApiModel):
    email: Email


class VerificationRequest(ApiModel):
    email: Email
    code: Code


class User(ApiModel):
    id: UUID
    email: str
    pro_active: bool
    pro_expires_at: Timestamp | None
    free_diagnosis_used: bool


class UserUpdate(ApiModel):
    free_diagnosis_used: bool


class SignInResponse(ApiModel):
    token: str
    user: User
