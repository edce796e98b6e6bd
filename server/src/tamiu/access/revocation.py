from uuid import UUID

from sqlalchemy import delete

from tamiu.access.models import SocketConnection
from tamiu.context import Context


def disconnect_sockets(context: Context, *user_ids: UUID) -> None:
    """Call this whenever the users' sessions, memberships or stays change.

    A client that still has a session reconnects, and gets the rooms that it may now hear.
    """

    # Read after the commit: a socket that registers later also loads its rooms later.
    async def disconnect_registered_sockets() -> None:
        socket_ids = await context.db.scalars(
            delete(SocketConnection)
            .where(SocketConnection.user_id.in_(user_ids))
            .returning(SocketConnection.socket_id)
        )
        await context.db.commit()
        for socket_id in socket_ids:
            await context.adapters.realtime.disconnect(socket_id)

    context.run_after_commit(disconnect_registered_sockets)
