from tamiu.core.errors import ConflictError
from tamiu.core.i18n import LocalizedText


class PropertyInactiveError(ConflictError):
    code = "property_inactive"
    message = LocalizedText(
        en="This property is no longer active on Tamiu.",
        id="Properti ini sudah tidak aktif di Tamiu.",
    )
