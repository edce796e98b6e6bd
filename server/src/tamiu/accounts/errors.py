from tamiu.core.errors import ConflictError, ForbiddenError, UnauthorizedError, UnavailableError
from tamiu.core.i18n import LocalizedText


class EmailTakenError(ConflictError):
    code = "email_taken"
    message = LocalizedText(
        en="An account with this e-mail address exists. Sign in instead.",
        id="Akun dengan alamat e-mail ini sudah ada. Silakan masuk.",
    )


class InvalidCredentialsError(UnauthorizedError):
    code = "invalid_credentials"
    message = LocalizedText(
        en="The e-mail address or password is not right.",
        id="Alamat e-mail atau kata sandi salah.",
    )


class NameRequiredError(ConflictError):
    code = "name_required"
    message = LocalizedText(
        en="Tell us your name to create your account.",
        id="Tuliskan nama Anda untuk membuat akun.",
    )


class PhoneSignInDisabledError(ForbiddenError):
    code = "phone_sign_in_disabled"
    message = LocalizedText(
        en="Phone sign-in is not available. Use your e-mail address.",
        id="Masuk dengan telepon tidak tersedia. Gunakan alamat e-mail Anda.",
    )


class SmsNotSentError(UnavailableError):
    code = "sms_not_sent"
    message = LocalizedText(
        en="We could not send the text message. Try again in a minute, or use e-mail.",
        id="SMS tidak dapat dikirim. Coba lagi dalam satu menit, atau gunakan e-mail.",
    )
