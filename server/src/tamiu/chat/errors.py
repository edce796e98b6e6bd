from tamiu.core.errors import ConflictError, NotFoundError
from tamiu.core.i18n import LocalizedText


class ThreadNotFoundError(NotFoundError):
    message = LocalizedText(
        en="You do not have access to this chat.", id="Anda tidak memiliki akses ke chat ini."
    )


class ThreadReadOnlyError(ConflictError):
    code = "thread_read_only"
    message = LocalizedText(
        en="This chat has ended. Tamiu Support can still help you.",
        id="Chat ini sudah berakhir. Dukungan Tamiu tetap dapat membantu Anda.",
    )


class ThreadAlreadyClaimedError(ConflictError):
    code = "thread_already_claimed"
    message = LocalizedText(
        en="Another agent has just claimed this chat.",
        id="Agen lain baru saja mengambil chat ini.",
    )


class UnseenMessageError(ConflictError):
    code = "unseen_message"
    message = LocalizedText(
        en="A new message has just arrived. Read it first.",
        id="Ada pesan baru yang masuk. Baca terlebih dahulu.",
    )


class TooManySavedRepliesError(ConflictError):
    code = "too_many_saved_replies"
    message = LocalizedText(
        en="There is no room for another saved reply. Delete one first.",
        id="Balasan tersimpan sudah penuh. Hapus salah satu terlebih dahulu.",
    )
