from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import model_validator

from tamiu.accounts.schemas import NewPassword, Password
from tamiu.core.i18n import LocalizedText
from tamiu.core.schemas import ApiModel, Email, InvalidValueError, Name, TextLimits
from tamiu.invitations.models import TeamRole


class InvitationInput(ApiModel):
    email: Email
    role: TeamRole
    property_id: UUID | None = None

    @model_validator(mode="after")
    def require_property_unless_agent(self) -> Self:
        if (self.role is TeamRole.AGENT) != (self.property_id is None):
            raise InvalidValueError(
                LocalizedText(
                    en="Staff and managers are invited to a property, and agents to none.",
                    id="Staf dan manajer diundang ke properti, sedangkan agen tidak.",
                )
            )
        return self


class InvitationReply(ApiModel):
    id: UUID
    email: str
    role: TeamRole
    expires_at: datetime


class SentInvitationReply(InvitationReply):
    """The only reply that holds the token, because only its hash is stored."""

    token: str
    url: str


class InvitationTokenInput(ApiModel):
    token: Annotated[str, TextLimits(80, min_length=1)]


class InvitationSignInInput(InvitationTokenInput):
    password: Password


class InvitationSignUpInput(InvitationTokenInput):
    name: Name
    password: NewPassword


class InvitationPreviewReply(ApiModel):
    email: str
    role: TeamRole
    property_id: UUID | None
    # The name of the property, or that of the platform.
    team_name: str
    inviter_name: str
    has_account: bool
