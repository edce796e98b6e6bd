from uuid import UUID

from tamiu.core.schemas import ApiModel
from tamiu.properties.models import StaffRole


class AssigneeReply(ApiModel):
    user_id: UUID
    name: str
    role: StaffRole
