"""Finished requests and their ratings, for Analytics. Service improves slowly toward today."""

from collections.abc import Sequence
from datetime import datetime, time, timedelta
from random import Random
from uuid import uuid4

from sqlalchemy import insert, select

from dev.demo.past_stays import create_past_stays
from dev.demo.people import DemoPeople
from dev.demo.service_requests import apply_history, build_line
from tamiu.accounts.models import User
from tamiu.catalog.models import CatalogItem, ServiceCategory
from tamiu.context import Context
from tamiu.core.clock import combine_wita, get_wita_date
from tamiu.ratings.models import Rating, RatingTag
from tamiu.service_requests.models import (
    RequestChannel,
    RequestStatus,
    RequestStatusEvent,
    ServiceRequest,
)
from tamiu.stays.models import Stay

# Ninety days, and the ninety that they are compared with.
DAY_COUNT = 180
# By property index.
DAILY_REQUEST_COUNTS = [13, 3, 2]

CATEGORY_WEIGHTS = {
    ServiceCategory.FOOD: 37,
    ServiceCategory.AMENITY: 25,
    ServiceCategory.CLEANING: 18,
    ServiceCategory.ROOM_SERVICE: 13,
    ServiceCategory.MAINTENANCE: 7,
}
CHANNEL_WEIGHTS = [72, 14, 10, 4]
HOUR_WEIGHTS = [1, 1, 0, 0, 0, 1, 3, 9, 14, 11, 7, 6, 10, 9, 5, 4, 5, 7, 12, 16, 13, 8, 4, 2]
COMMENTS_BY_STARS = {
    3: ["Good, but it took a while.", "We had to ask twice."],
    4: ["Quick and polite, thank you.", "Pelayanannya cepat dan ramah."],
    5: [
        "Here within ten minutes, with a smile.",
        "Everyone has been so kind to us.",
        "Exactly what we needed after a long day.",
        "Terima kasih, luar biasa!",
    ],
}

StatusTimes = dict[RequestStatus, datetime]


async def seed_history(context: Context, people: DemoPeople) -> None:
    random = Random(1)
    staff = [people.staff, *people.colleagues]
    first_day = get_wita_date() - timedelta(days=DAY_COUNT)
    events, ratings = [], []
    for partner, daily_count in zip(people.properties, DAILY_REQUEST_COUNTS, strict=True):
        catalog = await context.db.scalars(
            select(CatalogItem).filter_by(property_id=partner.id).order_by(CatalogItem.position)
        )
        items = catalog.all()
        stays = await create_past_stays(context, partner.id, first_day)
        for age_days in range(1, DAY_COUNT):
            progress = 1 - age_days / DAY_COUNT
            day = get_wita_date() - timedelta(days=age_days)
            day_stays = [stay for stay in stays if stay.check_in <= day < stay.check_out]
            for _ in range(round(daily_count * (0.5 + progress / 2) * random.uniform(0.8, 1.2))):
                [hour] = random.choices(range(24), HOUR_WEIGHTS)
                created_at = combine_wita(day, time(hour, random.randrange(50)))
                times = draw_status_times(random, created_at, progress)
                item, stay = draw_item(random, items), random.choice(day_stays)
                request = build_request(random, item, stay, random.choice(staff), times)
                context.db.add(request)
                events += [
                    {
                        "request_id": request.id,
                        "status": status,
                        "actor_id": request.created_by,
                        "created_at": at,
                    }
                    for status, at in times.items()
                ]
                if request.channel is RequestChannel.APP and random.random() < 0.45:
                    ratings.append(rate_request(random, request, progress))
    await context.db.flush()
    await context.db.execute(insert(RequestStatusEvent), events)
    context.db.add_all(ratings)


def draw_item(random: Random, items: Sequence[CatalogItem]) -> CatalogItem:
    """Items near the top of their menu are ordered most."""
    [category] = random.choices(list(CATEGORY_WEIGHTS), list(CATEGORY_WEIGHTS.values()))
    menu = [item for item in items if item.category is category]
    return random.choices(menu, [rank**-1.2 for rank in range(1, len(menu) + 1)])[0]


def draw_status_times(random: Random, created_at: datetime, progress: float) -> StatusTimes:
    """`progress` runs from 0 on the first day to 1 today."""
    is_overdue = random.random() < 0.1 - 0.09 * progress
    response_minutes = (
        random.uniform(31, 45) if is_overdue else random.uniform(1, 22 - 14 * progress)
    )
    accepted_at = created_at + timedelta(minutes=response_minutes)
    return {
        RequestStatus.NEW: created_at,
        RequestStatus.ACCEPTED: accepted_at,
        RequestStatus.IN_PROGRESS: accepted_at + timedelta(minutes=2),
        RequestStatus.COMPLETED: accepted_at + timedelta(minutes=random.uniform(6, 26)),
    }


def build_request(
    random: Random, item: CatalogItem, stay: Stay, staff: User, times: StatusTimes
) -> ServiceRequest:
    line = build_line(item, random.choice([1, 2]) if item.price_idr else 1)
    request = ServiceRequest(
        id=uuid4(),
        property_id=item.property_id,
        stay_id=stay.id,
        created_by=staff.id,
        client_id=uuid4(),
        room=stay.room,
        guest_name=stay.guest_name,
        category=item.category,
        channel=random.choices(list(RequestChannel), CHANNEL_WEIGHTS)[0],
        items=[line.model_dump(mode="json")],
        total_idr=line.qty * line.price_idr,
        status=RequestStatus.COMPLETED,
    )
    apply_history(request, times, staff.id)
    return request


def rate_request(random: Random, request: ServiceRequest, progress: float) -> Rating:
    [stars] = random.choices([3, 4, 5], [3 - 2.8 * progress, 5 - 3 * progress, 3 + 5 * progress])
    request.rating_stars = stars
    return Rating(
        request_id=request.id,
        property_id=request.property_id,
        stars=stars,
        comment=random.choice(COMMENTS_BY_STARS[stars]) if random.random() < 0.15 else "",
        tags=[
            tag
            for tag, share in zip(RatingTag, (0.4, 0.6, 0.3), strict=True)
            if random.random() < share
        ],
        created_at=request.completed_at,
    )
