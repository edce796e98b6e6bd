"""The production entry point: it builds the real adapters."""

import gc

from starlette.types import ASGIApp

from tamiu.adapters.email import SmtpEmailSender
from tamiu.adapters.media_storage import DirectoryMediaStorage
from tamiu.adapters.payment_page import BankTransferPaymentPage
from tamiu.adapters.push import SocketPushSender
from tamiu.adapters.realtime import Realtime
from tamiu.adapters.sms import GatewaySmsSender
from tamiu.app import create_app
from tamiu.context import Adapters, Runtime
from tamiu.core.logs import configure_logging
from tamiu.core.settings import Settings

# A full collection visits every open socket's objects and stalls the process meanwhile, so
# these thresholds make it rare while the young generations stay small.
GC_THRESHOLDS = (2_000, 5, 200)


def build_adapters(settings: Settings) -> Adapters:
    realtime = Realtime(settings)
    return Adapters(
        realtime=realtime,
        push_sender=SocketPushSender(realtime),
        sms_sender=(
            GatewaySmsSender(settings.sms_gateway_url, settings.sms_gateway_token)
            if settings.sms_gateway_url
            else None
        ),
        email_sender=SmtpEmailSender(settings),
        media_storage=DirectoryMediaStorage(settings.media_directory),
        payment_page=BankTransferPaymentPage(),
    )


def create_production_app() -> ASGIApp:
    configure_logging()
    gc.set_threshold(*GC_THRESHOLDS)
    settings = Settings()
    return create_app(Runtime(settings, build_adapters(settings)))
