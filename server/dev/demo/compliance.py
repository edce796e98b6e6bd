"""Audits, reports, a video lesson, training progress and consultations."""

from datetime import time, timedelta
from pathlib import Path

from sqlalchemy import delete, select, update

from dev.demo.people import DemoPeople
from tamiu.compliance.audit_entry import record_audit
from tamiu.compliance.models import ImprovementAction, Report
from tamiu.compliance.reports import create_monthly_report
from tamiu.compliance.schemas import AuditInput, ImprovementActionInput
from tamiu.consultations.models import Consultation, ConsultationStatus
from tamiu.context import Context
from tamiu.core.clock import combine_wita, get_now, get_wita_date
from tamiu.core.i18n import LocalizedText
from tamiu.notifications.models import OutgoingMessage
from tamiu.training.models import ModuleKind, TrainingModule, TrainingProgress
from tamiu.training.videos import store_video

LESSON_PATH = Path(__file__).parent / "media" / "serving-an-order.mp4"
SCORED_CRITERIA = ("cleanliness", "courtesy", "safety", "response_time")

# Property index, days ago, scores, and actions as criterion, text and days until due.
AUDITS = [
    (0, 185, (74, 70, 66, 50), []),
    (0, 95, (84, 76, 72, 56), []),
    (1, 100, (92, 90, 88, 86), []),
    (
        0,
        5,
        (90, 80, 78, 60),
        [
            ("response_time", "Cover the night queue", 7),
            ("safety", "Refresh pool first aid", 14),
            ("courtesy", "Greet guests by name", 21),
        ],
    ),
]


async def seed_audits(context: Context, people: DemoPeople) -> None:
    today = get_wita_date()
    for property_index, days_ago, scores, actions in AUDITS:
        entry = AuditInput(
            date=today - timedelta(days=days_ago),
            scores=dict(zip(SCORED_CRITERIA, scores, strict=True)),
            actions=[
                ImprovementActionInput(criterion=key, text=text, due_date=today + timedelta(days))
                for key, text, days in actions
            ],
        )
        property_id = people.properties[property_index].id
        audit = await record_audit(context, people.agent.id, property_id, entry)
        await context.db.execute(
            update(Report)
            .where(Report.audit_id == audit.id)
            .values(created_at=combine_wita(entry.date, time(16)))
        )
    await context.db.execute(
        update(ImprovementAction)
        .where(ImprovementAction.criterion == "courtesy")
        .values(done_at=get_now(), done_by_id=people.manager.id)
    )
    last_month = (today.replace(day=1) - timedelta(days=1)).replace(day=1)
    await create_monthly_report(context, people.properties[0], last_month)
    await context.db.execute(
        update(Report)
        .where(Report.month == last_month)
        .values(created_at=combine_wita(today.replace(day=1)))
    )
    # Past reports are not e-mailed on the first launch.
    await context.db.execute(delete(OutgoingMessage))


async def seed_training(context: Context, people: DemoPeople) -> None:
    guide_ids = list(await context.db.scalars(select(TrainingModule.id)))
    for user, module_count in ((people.staff, 3), (people.colleagues[0], 6), (people.manager, 2)):
        context.db.add_all(
            TrainingProgress(user_id=user.id, module_id=module_id, completed_at=get_now())
            for module_id in guide_ids[:module_count]
        )
    with LESSON_PATH.open("rb") as source:
        video_id = await store_video(context, source)
    await context.db.flush()
    context.db.add(
        TrainingModule(
            title=LocalizedText(en="Serving an order", id="Mengantar pesanan"),
            kind=ModuleKind.VIDEO,
            criterion="courtesy",
            body=LocalizedText(
                en="Four steps at the guest's door: knock, greet by name, name each dish, and "
                "ask if they need anything else.",
                id="Empat langkah di pintu tamu: ketuk, sapa dengan nama, sebutkan setiap "
                "hidangan, dan tanyakan apakah ada yang lain.",
            ),
            video_id=video_id,
            duration_minutes=1,
            published=True,
        )
    )


def seed_consultations(context: Context, people: DemoPeople) -> None:
    slot = combine_wita(get_wita_date() + timedelta(days=3), time(10))
    common = {"property_id": people.properties[0].id, "requester_id": people.manager.id}
    context.db.add_all(
        [
            Consultation(
                topic="Covering the night queue with a small team",
                requested_slot=slot,
                scheduled_at=slot,
                status=ConsultationStatus.SCHEDULED,
                agent_id=people.agent.id,
                note="I will call the front desk. Have last month's roster at hand.",
                **common,
            ),
            Consultation(
                topic="Preparing guests and meals for Nyepi",
                requested_slot=slot + timedelta(days=7, hours=4),
                **common,
            ),
        ]
    )


async def seed_compliance(context: Context, people: DemoPeople) -> None:
    await seed_audits(context, people)
    await seed_training(context, people)
    seed_consultations(context, people)
