from typing import Annotated

from pydantic import AfterValidator, Field

from tamiu.core.schemas import ApiModel, Email, Name, Phone, TextLimits, reject_nul

# Passwords are not trimmed: a space is part of the secret.
Password = Annotated[str, Field(min_length=1, max_length=128), AfterValidator(reject_nul)]
NewPassword = Annotated[str, Field(min_length=8, max_length=128), AfterValidator(reject_nul)]
Code = Annotated[str, TextLimits(20), AfterValidator(lambda code: "".join(code.split()))]


class SignUpInput(ApiModel):
    name: Name
    email: Email
    password: NewPassword


class SignInInput(ApiModel):
    email: Email
    password: Password


class PhoneCodeInput(ApiModel):
    phone: Phone


class PhoneSignInInput(ApiModel):
    phone: Phone
    code: Code
    name: Name | None = None


class PasswordResetCodeInput(ApiModel):
    email: Email


class PasswordResetInput(ApiModel):
    email: Email
    code: Code
    password: NewPassword


class SessionReply(ApiModel):
    token: str


class SignInOptionsReply(ApiModel):
    phone_sign_in: bool
