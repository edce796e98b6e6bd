"""Queries for the ids of the people to notify."""

from uuid import UUID

from sqlalchemy import Select, select

from tamiu.accounts.models import User


def select_agent_ids() -> Select[UUID]:
    return select(User.id).where(User.is_agent)
