"""Records an audit, with its actions and its report."""

from uuid import UUID, uuid4

from tamiu.compliance.audits import build_audit_reply
from tamiu.compliance.criteria import require_criteria
from tamiu.compliance.models import Audit, ImprovementAction
from tamiu.compliance.reports import create_audit_report
from tamiu.compliance.schemas import AuditInput, AuditReply
from tamiu.compliance.scoring import compute_overall
from tamiu.context import Context
from tamiu.core.clock import get_wita_date
from tamiu.core.errors import InvalidFieldsError
from tamiu.core.i18n import LocalizedText
from tamiu.core.idempotency import find_original_id, hash_body
from tamiu.core.rows import get_row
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
    # The lock orders this call with a concurrent duplicate.
    audited_property = await get_row(context.db, Property, property_id, lock=True)
    client_id, body_hash = entry.client_id or uuid4(), hash_body(entry, path_id=property_id)
    if original_id := await find_original_id(
        context.db, Audit, Audit.auditor_id == auditor_id, client_id, body_hash
    ):
        return build_audit_reply(await context.db.get_one(Audit, original_id))
    await validate_audit(context, entry)

    audit = Audit(
        property_id=property_id,
        auditor_id=auditor_id,
        client_id=client_id,
        body_hash=body_hash,
        date=entry.date,
        scores=entry.scores,
        overall=compute_overall(entry.scores.values()),
    )
    context.db.add(audit)
    await context.db.flush()
    context.db.add_all(
        ImprovementAction(audit_id=audit.id, **dict(action)) for action in entry.actions
    )
    await create_audit_report(context, audited_property, audit)
    return build_audit_reply(audit)
