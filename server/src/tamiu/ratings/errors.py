from tamiu.core.errors import ConflictError
from tamiu.core.i18n import LocalizedText
from tamiu.service_requests.replies import RATING_WINDOW


class AlreadyRatedError(ConflictError):
    code = "already_rated"
    message = LocalizedText(
        en="This service has already been rated.", id="Layanan ini sudah dinilai."
    )


class NotCompletedError(ConflictError):
    code = "not_completed"
    message = LocalizedText(
        en="You can rate this once it is completed.",
        id="Anda dapat menilainya setelah layanan selesai.",
    )


class RatingWindowClosedError(ConflictError):
    code = "rating_window_closed"
    message = LocalizedText(
        en=f"A service can be rated for {RATING_WINDOW.days} days after it is completed.",
        id=f"Layanan dapat dinilai hingga {RATING_WINDOW.days} hari setelah selesai.",
    )


class FollowUpClosedError(ConflictError):
    code = "follow_up_closed"
    message = LocalizedText(
        en="This follow-up has already been closed.", id="Tindak lanjut ini sudah ditutup."
    )
