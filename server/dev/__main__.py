"""The development entry point: the production server, with stand-ins and demo data."""

import asyncio
import logging
import socket
import sys
from contextlib import suppress
from dataclasses import replace

import uvicorn
from asyncpg import PostgresError
from sqlalchemy.exc import DBAPIError

from dev.databases import create_database_if_missing, migrate_database
from dev.demo.people import LOGINS
from dev.demo.seed import seed_demo_data
from dev.demo.stays import renew_login_stay
from dev.fakes import payment_page
from dev.fakes.sms import FakeSmsSender
from dev.fakes.smtp import SmtpCatcher
from dev.sent_messages import create_sent_messages_router
from dev.settings import DevSettings
from tamiu.app import create_app
from tamiu.context import Runtime
from tamiu.http_server import get_uvicorn_options
from tamiu.main import build_adapters
from tamiu.stays.models import Stay


def bind_port(settings: DevSettings) -> socket.socket:
    try:
        return socket.create_server((settings.host, settings.port))
    except OSError:
        sys.exit(f"Port {settings.port} is in use: stop what uses it, or set PORT to another.")


async def prepare_database(settings: DevSettings) -> None:
    try:
        await create_database_if_missing(settings.database_url)
    except (OSError, DBAPIError, PostgresError) as error:
        sys.exit(
            f"PostgreSQL is not usable ({str(error).splitlines()[0]}): start it and run "
            "`sudo -u postgres createuser --createdb $USER`, or set "
            "DATABASE_URL=postgresql://user:password@localhost/tamiu_dev"
        )
    await migrate_database(settings.database_url)


def print_instructions(settings: DevSettings, stay: Stay | None) -> None:
    print(f"API: {settings.public_url}")
    for login in LOGINS:
        print(f"  {login['role']:<8} {login['email']} / {login['password']}")
    if stay:
        print(f"Active stay code: {stay.code} (room {stay.room})")
    print(f"SMS codes and e-mail appear here, and at {settings.public_url}/dev/sms and /dev/emails")


async def run_dev_server() -> None:
    settings = DevSettings()
    listener = bind_port(settings)
    await prepare_database(settings)

    sms_sender, smtp_catcher = FakeSmsSender(), SmtpCatcher()
    adapters = replace(
        build_adapters(settings), sms_sender=sms_sender, payment_page=payment_page.FakePaymentPage()
    )
    runtime = Runtime(settings, adapters)
    async with runtime.begin() as context:
        await seed_demo_data(context)
        stay = await renew_login_stay(context)
    print_instructions(settings, stay)
    sys.stdout.flush()

    dev_routers = [create_sent_messages_router(sms_sender, smtp_catcher), payment_page.router]
    app = create_app(runtime, dev_routers)
    with smtp_catcher.listen(settings):
        await uvicorn.Server(uvicorn.Config(app, **get_uvicorn_options(settings))).serve([listener])


if __name__ == "__main__":
    logging.basicConfig(level=logging.WARNING, format="%(message)s")
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    logging.getLogger("dev").setLevel(logging.INFO)
    with suppress(KeyboardInterrupt):
        asyncio.run(run_dev_server())
