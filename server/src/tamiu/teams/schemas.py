from uuid import UUID

from tamiu.core.schemas import ApiModel
from tamiu.invitations.models import TeamRole
from tamiu.invitations.schemas import InvitationReply
from tamiu.properties.models import StaffRole


class TeamMemberReply(ApiModel):
    user_id: UUID
    name: str
    email: str
    role: TeamRole
    active: bool


class TeamReply(ApiModel):
    members: list[TeamMemberReply]
    # Not accepted yet, expired ones included.
    invitations: list[InvitationReply]


class StaffRoleInput(ApiModel):
    role: StaffRole
