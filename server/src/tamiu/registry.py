"""Lists what each domain contributes to the server."""

from datetime import timedelta
from typing import Any

from fastapi import APIRouter
from pydantic import BaseModel

import tamiu.accounts.router
import tamiu.analytics.router
import tamiu.bookings.closures.router
import tamiu.bookings.invoices.page
import tamiu.bookings.invoices.router
import tamiu.bookings.router
import tamiu.bookings.tariffs.router
import tamiu.catalog.router
import tamiu.chat.router
import tamiu.compliance.router
import tamiu.consultations.router
import tamiu.events.router
import tamiu.health.router
import tamiu.invitations.router
import tamiu.media.router
import tamiu.notifications.router
import tamiu.overview.router
import tamiu.partners.router
import tamiu.places.router
import tamiu.properties.router
import tamiu.property_settings.router
import tamiu.providers.router
import tamiu.ratings.router
import tamiu.service_requests.router
import tamiu.stays.router
import tamiu.teams.router
import tamiu.training.router
import tamiu.use_cases.deactivation.router
import tamiu.use_cases.own_account.router
import tamiu.use_cases.stay_editing.router
from tamiu.access.jobs import delete_expired_sessions
from tamiu.access.sockets import SocketEvent
from tamiu.accounts.codes import delete_expired_codes
from tamiu.adapters.push import PushMessage
from tamiu.bookings.invoices.jobs import expire_due_invoices
from tamiu.catalog.schemas import CatalogChangedEvent
from tamiu.chat.alerts import send_due_chat_alerts
from tamiu.compliance.jobs import create_due_monthly_reports
from tamiu.media.service import delete_abandoned_photos
from tamiu.notifications.jobs import (
    PUSH_INTERVAL,
    delete_old_notifications,
    send_due_emails,
    send_due_pushes,
    send_due_sms,
)
from tamiu.scheduler import Job
from tamiu.service_requests.jobs import send_due_request_alerts
from tamiu.stays.jobs import start_and_end_due_stays
from tamiu.stays.schemas import StayChangedEvent
from tamiu.throttling.service import delete_expired_counters
from tamiu.training.videos import delete_abandoned_videos

HOURLY = timedelta(hours=1)

# Served under the API prefix. Paths are matched in order, so the busiest router comes first.
API_ROUTERS: list[APIRouter] = [
    tamiu.service_requests.router.router,
    tamiu.accounts.router.router,
    tamiu.analytics.router.router,
    tamiu.bookings.router.router,
    tamiu.bookings.closures.router.router,
    tamiu.bookings.invoices.router.router,
    tamiu.bookings.tariffs.router.router,
    tamiu.catalog.router.router,
    tamiu.chat.router.router,
    tamiu.compliance.router.router,
    tamiu.consultations.router.router,
    tamiu.events.router.router,
    tamiu.invitations.router.router,
    tamiu.media.router.router,
    tamiu.notifications.router.router,
    tamiu.overview.router.router,
    tamiu.partners.router.router,
    tamiu.places.router.router,
    tamiu.properties.router.router,
    tamiu.property_settings.router.router,
    tamiu.providers.router.router,
    tamiu.ratings.router.router,
    tamiu.stays.router.router,
    tamiu.teams.router.router,
    tamiu.training.router.router,
    tamiu.use_cases.deactivation.router.router,
    tamiu.use_cases.own_account.router.router,
    tamiu.use_cases.stay_editing.router.router,
]

# Served at the root: the health check and the HTML pages.
ROOT_ROUTERS: list[APIRouter] = [
    tamiu.bookings.invoices.page.router,
    tamiu.health.router.router,
    tamiu.invitations.router.page_router,
    tamiu.stays.router.page_router,
]

CLIENT_SOCKET_EVENTS: list[SocketEvent[Any]] = [
    *tamiu.chat.router.socket_events,
    *tamiu.notifications.router.socket_events,
]

# Payloads of the server's socket events that no HTTP route returns, for the OpenAPI file.
SERVER_SOCKET_PAYLOADS: list[type[BaseModel]] = [
    CatalogChangedEvent,
    PushMessage,
    StayChangedEvent,
    *tamiu.chat.router.socket_payloads,
]

JOBS: list[Job] = [
    Job(send_due_pushes, PUSH_INTERVAL),
    Job(send_due_emails),
    Job(send_due_sms),
    Job(expire_due_invoices),
    Job(send_due_request_alerts),
    Job(start_and_end_due_stays),
    Job(send_due_chat_alerts),
    Job(create_due_monthly_reports, HOURLY),
    Job(delete_abandoned_photos, HOURLY),
    Job(delete_abandoned_videos, HOURLY),
    Job(delete_expired_codes, HOURLY),
    Job(delete_expired_counters, HOURLY),
    Job(delete_expired_sessions, HOURLY),
    Job(delete_old_notifications, HOURLY),
]
