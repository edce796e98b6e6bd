from uuid import uuid4

from tests.bookings import factories
from tests.bookings.factories import CLOSURE_BODY, TARIFF_BODY, ZONE_BODY, post_invoice_action
from tests.support.access import SIGNED_IN, AccessRule, Call

AGENT = ("agent",)


async def create_invoiced_booking(world):
    await factories.create_zone(world.factory)
    return await factories.create_booking(world.guest, world.stay)


def build_call(booking, json=None):
    return Call({"bookingId": booking["id"], "invoiceId": booking["invoices"][0]["id"]}, json)


def call_on_booking(json=None):
    async def prepare_call(world):
        return build_call(await create_invoiced_booking(world), json)

    return prepare_call


def call_on_created_row(path, id_name, json):
    async def prepare_call(world):
        return Call({id_name: (await world.agent.client.post(path, json=json)).json()["id"]}, json)

    return prepare_call


async def prepare_creation(world):
    return Call(json=factories.build_booking_body(world.stay))


async def prepare_medical_booking(world):
    thread = await factories.create_support_thread(world.factory, world.guest, urgent=True)
    return Call(json={"clientId": str(uuid4()), "threadId": str(thread.id)})


async def prepare_edit(world):
    return build_call(await create_invoiced_booking(world), factories.build_plan())


async def prepare_confirmation(world):
    booking = await create_invoiced_booking(world)
    await post_invoice_action(world.agent, booking, "receipt")
    return build_call(booking, await factories.build_confirmation(world.factory))


async def prepare_completion(world):
    booking = await create_invoiced_booking(world)
    return build_call(await factories.pay_and_confirm(world.factory, world.agent, booking))


async def prepare_rejection(world):
    booking = await create_invoiced_booking(world)
    await factories.report_transfer(world.factory, booking)
    return build_call(booking, {"reason": "Not found"})


async def prepare_refund(world):
    booking = await create_invoiced_booking(world)
    await factories.post_booking_action(world.guest, booking, "cancellation")
    await post_invoice_action(world.agent, booking, "receipt")
    return build_call(booking)


RULES = {
    "estimateTransfer": AccessRule(SIGNED_IN, Call(json=factories.build_transfer())),
    "quoteBooking": AccessRule(SIGNED_IN, Call(json=factories.build_plan(startAt=None))),
    "createBooking": AccessRule(("guest",), prepare_creation),
    "createMedicalBooking": AccessRule(AGENT, prepare_medical_booking),
    "listOwnBookings": AccessRule(SIGNED_IN),
    "listBookingQueue": AccessRule(AGENT),
    "countBookingQueues": AccessRule(AGENT),
    "listProviderRatings": AccessRule(AGENT),
    "getBooking": AccessRule(("guest", "agent"), call_on_booking()),
    "editBooking": AccessRule(AGENT, prepare_edit),
    "requoteBooking": AccessRule(AGENT, call_on_booking({"quoteIdr": 1})),
    "confirmBooking": AccessRule(AGENT, prepare_confirmation),
    "completeBooking": AccessRule(AGENT, prepare_completion),
    "cancelBooking": AccessRule(("guest", "agent"), call_on_booking({"reason": "Flight moved"})),
    "startPayment": AccessRule(("guest",), call_on_booking()),
    "recordInvoiceReceipt": AccessRule(AGENT, call_on_booking()),
    "rejectInvoicePayment": AccessRule(AGENT, prepare_rejection),
    "recordInvoiceRefund": AccessRule(AGENT, prepare_refund),
    "listTariffs": AccessRule(SIGNED_IN),
    "createTariff": AccessRule(AGENT, Call(json=TARIFF_BODY)),
    "updateTariff": AccessRule(AGENT, call_on_created_row("/tariffs", "tariffId", TARIFF_BODY)),
    "listTransferZones": AccessRule(AGENT),
    "createTransferZone": AccessRule(AGENT, Call(json=ZONE_BODY)),
    "updateTransferZone": AccessRule(
        AGENT, call_on_created_row("/transfer-zones", "zoneId", ZONE_BODY)
    ),
    "listServiceClosures": AccessRule(SIGNED_IN),
    "createServiceClosure": AccessRule(AGENT, Call(json=CLOSURE_BODY)),
    "updateServiceClosure": AccessRule(
        AGENT, call_on_created_row("/service-closures", "closureId", CLOSURE_BODY)
    ),
}
