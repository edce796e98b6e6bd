from tamiu.core.errors import ConflictError, ForbiddenError, NotFoundError
from tamiu.core.i18n import LocalizedText


class UnknownInvitationError(NotFoundError):
    code = "invitation_unknown"
    message = LocalizedText(
        en="This invitation code is not valid. Check it, or use the newest e-mail you received.",
        id="Kode undangan ini tidak berlaku. Periksa kembali, atau gunakan e-mail terbaru Anda.",
    )


class InvitationExpiredError(ConflictError):
    code = "invitation_expired"
    message = LocalizedText(
        en="This invitation has expired. Ask the person who invited you to send it again.",
        id="Undangan ini sudah kedaluwarsa. Minta pengundang Anda mengirimnya lagi.",
    )


class InvitationUsedError(ConflictError):
    code = "invitation_used"
    message = LocalizedText(
        en="This invitation has already been used. Sign in to continue.",
        id="Undangan ini sudah digunakan. Silakan masuk untuk melanjutkan.",
    )


class WrongAccountError(ForbiddenError):
    code = "invitation_wrong_account"
    message = LocalizedText(
        en="This invitation is for another e-mail address. Sign in with that address.",
        id="Undangan ini untuk alamat e-mail lain. Masuklah dengan alamat tersebut.",
    )
