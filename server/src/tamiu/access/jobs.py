from sqlalchemy import delete, exists

from tamiu.access.models import SocketConnection
from tamiu.accounts.models import AuthSession
from tamiu.context import Context
from tamiu.core.clock import get_now


async def delete_expired_sessions(context: Context) -> None:
    await context.db.execute(delete(AuthSession).where(AuthSession.expires_at < get_now()))
    socket_ids = await context.db.scalars(
        delete(SocketConnection)
        .where(~exists().where(AuthSession.id == SocketConnection.session_id))
        .returning(SocketConnection.socket_id)
    )
    await context.commit()
    for socket_id in socket_ids:
        await context.adapters.realtime.disconnect(socket_id)
