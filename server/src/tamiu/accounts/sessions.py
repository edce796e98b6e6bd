from uuid import UUID, uuid4

from sqlalchemy import delete

from tamiu.access.caller import SESSION_LIFETIME, Caller
from tamiu.access.revocation import disconnect_sockets
from tamiu.access.tokens import TokenClaims, encode_token
from tamiu.accounts.models import AuthSession
from tamiu.accounts.schemas import SessionReply
from tamiu.context import Context
from tamiu.core.clock import get_now


def create_session(context: Context, user_id: UUID) -> SessionReply:
    session = AuthSession(id=uuid4(), user_id=user_id, expires_at=get_now() + SESSION_LIFETIME)
    context.db.add(session)
    return SessionReply(token=encode_token(context.settings, TokenClaims(user_id, session.id)))


async def revoke_session(context: Context, caller: Caller) -> None:
    await context.db.execute(delete(AuthSession).where(AuthSession.id == caller.session_id))
    disconnect_sockets(context, caller.user_id)


async def revoke_all_sessions(context: Context, user_id: UUID) -> None:
    await context.db.execute(delete(AuthSession).where(AuthSession.user_id == user_id))
    disconnect_sockets(context, user_id)
