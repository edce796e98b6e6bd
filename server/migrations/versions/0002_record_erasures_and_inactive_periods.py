"""Record chat erasures and the inactive period of a property"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "chat_erasure_counters",
        sa.Column("room", sa.Text(), nullable=False),
        sa.Column("erasure_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("room", name=op.f("pk_chat_erasure_counters")),
    )
    op.add_column("properties", sa.Column("deactivated_at", sa.DateTime(timezone=True)))
    op.add_column("properties", sa.Column("reactivated_at", sa.DateTime(timezone=True)))


def downgrade() -> None:
    op.drop_column("properties", "reactivated_at")
    op.drop_column("properties", "deactivated_at")
    op.drop_table("chat_erasure_counters")
