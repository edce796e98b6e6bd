from datetime import date
from typing import Annotated
from uuid import UUID

from tamiu.core.i18n import LocalizedText
from tamiu.core.schemas import ApiModel, LocalizedDescriptionInput, Name, Phone, TextLimits
from tamiu.providers.models import ProviderKind


class ProviderInput(ApiModel):
    kind: ProviderKind
    name: Name
    phone: Phone
    address: Annotated[str, TextLimits(300)] = ""
    description: LocalizedDescriptionInput = LocalizedDescriptionInput()
    certified: bool = False


class ProviderQuery(ApiModel):
    kind: ProviderKind | None = None


class MedicalProviderReply(ApiModel):
    id: UUID
    name: str
    phone: str
    address: str
    description: LocalizedText


class ProviderReply(MedicalProviderReply):
    kind: ProviderKind
    certified: bool
    verified_at: date | None
