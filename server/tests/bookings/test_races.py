"""Random batches of concurrent calls on one booking, through HTTP and PostgreSQL."""

import asyncio
from datetime import timedelta

import time_machine
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from tamiu.bookings.invoices.jobs import expire_due_invoices
from tamiu.core.clock import get_now
from tests.bookings.factories import (
    build_confirmation,
    create_booking,
    fetch_booking,
    post_booking_action,
    post_invoice_action,
    report_transfer,
)

ACTION_NAMES = [
    *("pay", "report", "record", "record_first", "reject", "refund"),
    *("expire", "requote", "cancel", "confirm"),
]
ROUNDS = st.lists(
    st.tuples(
        st.sampled_from([0, 0, 25]),
        st.lists(st.sampled_from(ACTION_NAMES), min_size=2, max_size=4),
    ),
    min_size=2,
    max_size=4,
)


def sum_invoices(booking, *statuses):
    return sum(item["amountIdr"] for item in booking["invoices"] if item["status"] in statuses)


def assert_consistent(booking, received_idr):
    statuses = [invoice["status"] for invoice in booking["invoices"]]
    live_idr = sum_invoices(booking, "open", "reported", "paid")
    assert not {"open", "reported", "paid"} & set(statuses[:-1])
    assert live_idr in (0, booking["quoteIdr"])
    assert sum_invoices(booking, "paid", "refund_due", "refunded") == received_idr
    assert booking["refundDueIdr"] == sum_invoices(booking, "refund_due")
    assert booking["isPaymentReported"] == ("reported" in statuses)
    assert (booking["paymentDueAt"] is not None) == ("open" in statuses)
    assert booking["version"] == len(booking["events"])
    if booking["status"] == "cancelled":
        assert not {"open", "paid"} & set(statuses)
    else:
        assert (booking["paymentStatus"] == "paid") == ("paid" in statuses)
    if booking["status"] == "confirmed":
        assert "paid" in statuses


@seed(5)
@settings(
    max_examples=30,
    deadline=None,
    database=None,
    # Each example makes its own booking, so the fixtures can be shared.
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(rounds=ROUNDS)
async def test_racing_calls_leave_one_consistent_state(
    factory, run_job, guest, stay, agent, zone, rounds
):
    confirmation = await build_confirmation(factory)
    booking = await create_booking(guest, stay)
    receipts = []

    async def record_receipt(invoice_index):
        response = await post_invoice_action(agent, booking, "receipt", invoice_index)
        if response.is_success:
            receipts.append(booking["invoices"][invoice_index]["amountIdr"])
        return response

    actions = {
        "pay": lambda: post_booking_action(guest, booking, "payment"),
        "report": lambda: report_transfer(factory, booking),
        "record": lambda: record_receipt(-1),
        "record_first": lambda: record_receipt(0),
        "reject": lambda: post_invoice_action(agent, booking, "rejection", reason="Not found"),
        "refund": lambda: post_invoice_action(agent, booking, "refund"),
        "expire": lambda: run_job(expire_due_invoices),
        "requote": lambda: post_booking_action(
            agent, booking, "quote", quoteIdr=booking["quoteIdr"] + 50_000
        ),
        "cancel": lambda: post_booking_action(guest, booking, "cancellation"),
        "confirm": lambda: post_booking_action(agent, booking, "confirmation", **confirmation),
    }

    with time_machine.travel(get_now()) as clock:
        for elapsed_hours, action_names in rounds:
            clock.shift(timedelta(hours=elapsed_hours))
            responses = await asyncio.gather(*(actions[name]() for name in action_names))
            booking = await fetch_booking(guest, booking)

            assert {response.status_code for response in responses if response} <= {200, 303, 409}
            assert_consistent(booking, sum(receipts))
