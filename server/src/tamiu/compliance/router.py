from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from tamiu.access.dependencies import (
    Agent,
    PropertyId,
    PropertyManager,
    PropertyManagerOrAgent,
    SignedIn,
)
from tamiu.analytics.metrics import measure_service
from tamiu.analytics.periods import Period
from tamiu.analytics.schemas import ServiceMetricsReply
from tamiu.compliance import audit_entry, audits, criteria, reports
from tamiu.compliance.schemas import (
    ActionCompletionInput,
    AuditInput,
    AuditReply,
    ComplianceReply,
    ComplianceSummaryReply,
    CriterionReply,
    ImprovementActionReply,
    ReportReply,
)
from tamiu.context import RequestContext
from tamiu.core.clock import get_now
from tamiu.core.pagination import Page, PageQuery, build_single_page

router = APIRouter(tags=["compliance"])


@router.get("/compliance-criteria")
async def list_compliance_criteria(
    context: RequestContext, _caller: SignedIn
) -> Page[CriterionReply]:
    rows = await criteria.list_criteria(context.db)
    return build_single_page([CriterionReply.model_validate(row) for row in rows])


@router.get("/compliance-summaries")
async def list_compliance_summaries(
    context: RequestContext, _caller: Agent
) -> Page[ComplianceSummaryReply]:
    return build_single_page(await audits.list_summaries(context))


@router.get("/properties/{propertyId}/compliance")
async def get_compliance(
    context: RequestContext, _caller: PropertyManagerOrAgent, property_id: PropertyId
) -> ComplianceReply:
    return await audits.get_compliance(context, property_id)


@router.get("/properties/{propertyId}/service-metrics")
async def get_service_metrics(
    context: RequestContext, _caller: PropertyManagerOrAgent, property_id: PropertyId
) -> ServiceMetricsReply:
    """Totals for the last 30 days. An auditor sees these, and never the requests behind them."""
    now = get_now()
    start_at = now - timedelta(days=reports.AUDIT_REPORT_DAY_COUNT)
    return await measure_service(context, property_id, Period(start_at, now))


@router.post("/properties/{propertyId}/audits", status_code=201)
async def record_audit(
    context: RequestContext, caller: Agent, property_id: PropertyId, body: AuditInput
) -> AuditReply:
    return await audit_entry.record_audit(context, caller.user_id, property_id, body)


@router.put("/properties/{propertyId}/improvement-actions/{actionId}")
async def set_improvement_action_done(
    context: RequestContext,
    caller: PropertyManager,
    property_id: PropertyId,
    action_id: Annotated[UUID, Path(alias="actionId")],
    body: ActionCompletionInput,
) -> ImprovementActionReply:
    return await audits.set_action_done(context, caller, property_id, action_id, body.done)


@router.get("/properties/{propertyId}/reports")
async def list_reports(
    context: RequestContext,
    _caller: PropertyManagerOrAgent,
    property_id: PropertyId,
    query: Annotated[PageQuery, Query()],
) -> Page[ReportReply]:
    return await reports.list_reports(context, property_id, query)


@router.get("/reports/{reportId}")
async def get_report(
    context: RequestContext, caller: SignedIn, report_id: Annotated[UUID, Path(alias="reportId")]
) -> ReportReply:
    return await reports.get_report(context, caller, report_id)
