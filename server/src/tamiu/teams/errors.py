from tamiu.core.errors import ConflictError
from tamiu.core.i18n import LocalizedText


class LastManagerError(ConflictError):
    code = "last_manager"

    def __init__(self, property_name: str) -> None:
        super().__init__(
            LocalizedText(
                en=f"{property_name} needs at least one manager. Add another manager first.",
                id=f"{property_name} memerlukan setidaknya satu manajer. "
                "Tambahkan manajer lain terlebih dahulu.",
            )
        )


class LastAgentError(ConflictError):
    code = "last_agent"
    message = LocalizedText(
        en="Tamiu needs at least one agent. Add another agent first.",
        id="Tamiu memerlukan setidaknya satu agen. Tambahkan agen lain terlebih dahulu.",
    )
