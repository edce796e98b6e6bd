from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from tamiu.core.database import Base


class SocketConnection(Base):
    """Lets any server process find a user's sockets, to disconnect them when access changes."""

    __tablename__ = "socket_connections"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(index=True)
    # No foreign key: the row must outlive a revoked session until its socket is disconnected.
    session_id: Mapped[UUID]
