"""Reads audits and their improvement actions."""

from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select, true

from tamiu.access.caller import Caller
from tamiu.accounts.models import User
from tamiu.compliance.models import Audit, ImprovementAction
from tamiu.compliance.schemas import (
    AuditReply,
    ComplianceReply,
    ComplianceSummaryReply,
    ImprovementActionReply,
)
from tamiu.compliance.scoring import count_points_to_next_band, get_band
from tamiu.context import Context
from tamiu.core.clock import get_now, get_wita_date
from tamiu.core.errors import NotFoundError
from tamiu.properties.models import Property

AUDIT_INTERVAL = timedelta(days=90)
MAX_HISTORY_LENGTH = 40

NEWEST_FIRST = (Audit.date.desc(), Audit.created_at.desc())


def build_audit_reply(audit: Audit) -> AuditReply:
    return AuditReply(
        id=audit.id,
        date=audit.date,
        scores=audit.scores,
        bands={key: get_band(score) for key, score in audit.scores.items()},
        overall=audit.overall,
        band=get_band(audit.overall),
    )


async def list_audits(context: Context, property_id: UUID, until: date, limit: int) -> list[Audit]:
    audits = await context.db.scalars(
        select(Audit)
        .where(Audit.property_id == property_id, Audit.date <= until)
        .order_by(*NEWEST_FIRST)
        .limit(limit)
    )
    return list(audits)


def select_actions() -> Select[*tuple[Any, ...]]:
    return (
        select(*ImprovementAction.__table__.columns, User.name.label("done_by_name"))
        .join_from(ImprovementAction, Audit)
        .outerjoin(User, User.id == ImprovementAction.done_by_id)
    )


async def get_compliance(context: Context, property_id: UUID) -> ComplianceReply:
    audits = await list_audits(context, property_id, get_wita_date(), MAX_HISTORY_LENGTH)
    if not audits:
        return ComplianceReply(audits=[], actions=[], points_to_next_band=None)
    current = audits[0]
    actions = await context.db.execute(
        select_actions()
        .where(
            Audit.property_id == property_id,
            ImprovementAction.done_at.is_(None) | (ImprovementAction.done_at > current.created_at),
        )
        .order_by(ImprovementAction.due_date, ImprovementAction.created_at)
    )
    return ComplianceReply(
        audits=[build_audit_reply(audit) for audit in audits],
        actions=[ImprovementActionReply.model_validate(action) for action in actions],
        points_to_next_band=count_points_to_next_band(current.overall),
    )


async def set_action_done(
    context: Context, caller: Caller, property_id: UUID, action_id: UUID, is_done: bool
) -> ImprovementActionReply:
    is_target = (ImprovementAction.id == action_id, Audit.property_id == property_id)
    action = await context.db.scalar(select(ImprovementAction).join(Audit).where(*is_target))
    if action is None:
        raise NotFoundError
    if is_done != (action.done_at is not None):
        action.done_at = get_now() if is_done else None
        action.done_by_id = caller.user_id if is_done else None
        await context.db.flush()
    result = await context.db.execute(select_actions().where(*is_target))
    return ImprovementActionReply.model_validate(result.one())


async def list_summaries(context: Context) -> list[ComplianceSummaryReply]:
    """Rank the active properties by current score. Those never audited come last."""
    current = (
        select(Audit.overall, Audit.date)
        .where(Audit.property_id == Property.id)
        .order_by(*NEWEST_FIRST)
        .limit(1)
        .lateral()
    )
    rows = await context.db.execute(
        select(Property.id, Property.name, current.c.overall, current.c.date)
        .outerjoin_from(Property, current, true())
        .where(Property.active)
        .order_by(current.c.overall.desc().nulls_last(), Property.name)
    )
    today = get_wita_date()
    return [
        ComplianceSummaryReply(
            property_id=property_id,
            property_name=name,
            overall=overall,
            band=None if overall is None else get_band(overall),
            audit_date=audit_date,
            is_audit_due=audit_date is None or today - audit_date >= AUDIT_INTERVAL,
        )
        for property_id, name, overall, audit_date in rows
    ]
