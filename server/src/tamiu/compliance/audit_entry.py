"""Records an audit, with its actions and its report."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from tamiu.compliance.audits import build_audit_reply
from tamiu.compliance.criteria import require_criteria
from tamiu.compliance.models import Audit, ImprovementAction
from tamiu.compliance.reports import create_audit_report
from tamiu.compliance.schemas import AuditInput, AuditReply
from tamiu.compliance.scoring import compute_overall
from tamiu.context import Context
from tamiu.core.clock import get_wita_date
from tamiu.core.errors import ClientIdReusedError, InvalidFieldsError, NotFoundError
from tamiu.core.i18n import LocalizedText
from tamiu.properties.models import Property

FUTURE_DATE = LocalizedText(
    en="The audit date cannot be in the future.", id="Tanggal audit tidak boleh di masa depan."
)
DUE_BEFORE_AUDIT = LocalizedText(
    en="The due date cannot be before the audit.", id="Tenggat tidak boleh sebelum audit."
)


async def validate_audit(context: Context, entry: AuditInput) -> None:
    if entry.date > get_wita_date():
        raise InvalidFieldsError({"date": FUTURE_DATE})
    keys_by_field = {f"scores.{key}": key for key in entry.scores}
    for index, action in enumerate(entry.actions):
        if action.due_date < entry.date:
            raise InvalidFieldsError({f"actions.{index}.dueDate": DUE_BEFORE_AUDIT})
        keys_by_field[f"actions.{index}.criterion"] = action.criterion
    await require_criteria(context.db, keys_by_field)


async def record_audit(
    context: Context, auditor_id: UUID, property_id: UUID, entry: AuditInput
) -> AuditReply:
    audited_property = await context.db.get(Property, property_id)
    if audited_property is None:
        raise NotFoundError
    await validate_audit(context, entry)
    values = {
        "property_id": property_id,
        "auditor_id": auditor_id,
        "client_id": entry.client_id,
        "date": entry.date,
        "scores": entry.scores,
    }
    audit = await context.db.scalar(
        insert(Audit)
        .values(overall=compute_overall(entry.scores.values()), **values)
        .on_conflict_do_nothing()
        .returning(Audit)
    )
    if audit is None:
        original = await context.db.scalar(select(Audit).filter_by(**values))
        if original is None:
            raise ClientIdReusedError
        return build_audit_reply(original)
    context.db.add_all(
        ImprovementAction(audit_id=audit.id, **dict(action)) for action in entry.actions
    )
    await create_audit_report(context, audited_property, audit)
    return build_audit_reply(audit)
