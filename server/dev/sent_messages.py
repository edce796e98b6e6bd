from fastapi import APIRouter

from dev.fakes.sms import FakeSmsSender, SentSms
from dev.fakes.smtp import CaughtEmail, SmtpCatcher


def create_sent_messages_router(sms_sender: FakeSmsSender, smtp_catcher: SmtpCatcher) -> APIRouter:
    """List what the stand-ins have received, oldest first."""
    router = APIRouter(prefix="/dev")

    @router.get("/sms")
    async def list_sms() -> list[SentSms]:
        return sms_sender.messages

    @router.get("/emails")
    async def list_emails() -> list[CaughtEmail]:
        return smtp_catcher.messages

    return router
