"""A payment page whose buttons mark an invoice paid, failed or expired."""

from pathlib import Path
from typing import Annotated, Literal

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse, RedirectResponse

from tamiu.bookings.enums import InvoiceStatus
from tamiu.bookings.invoices import service
from tamiu.bookings.invoices.page import PageLocale, render_payment_page
from tamiu.bookings.invoices.transitions import record_receipt, set_invoice_status
from tamiu.bookings.repository import save_booking
from tamiu.context import RequestContext
from tamiu.core.i18n import format_rupiah
from tamiu.core.pages import PAGE_HEADERS, environment

TEMPLATE = environment.from_string(Path(__file__).with_suffix(".html").read_text(encoding="utf-8"))

router = APIRouter(prefix="/dev/pay")


class FakePaymentPage:
    def build_path(self, token: str) -> str:
        return f"/dev/pay/{token}"


@router.get("/{token}")
async def show_fake_payment_page(
    context: RequestContext, token: str, locale: PageLocale
) -> HTMLResponse:
    invoice_id = service.parse_payment_token(context.settings, token)
    _, invoice = await service.load_invoice(context, invoice_id)
    content = TEMPLATE.render(
        locale=locale,
        title="Test payment",
        token=token,
        invoice=invoice,
        amount=format_rupiah(invoice.amount_idr).translate(locale),
    )
    return HTMLResponse(content, headers=PAGE_HEADERS)


@router.post("/{token}", response_model=None)
async def submit_fake_payment(
    context: RequestContext,
    token: str,
    locale: PageLocale,
    outcome: Annotated[Literal["paid", "failed", "expired"], Form()],
) -> HTMLResponse | RedirectResponse:
    invoice_id = service.parse_payment_token(context.settings, token)
    booking, invoice = await service.lock_invoice(context, invoice_id)
    if invoice.status is not InvoiceStatus.OPEN:
        await save_booking(context, booking)
        return await render_payment_page(context, token, locale, 409)
    if outcome == "paid":
        record_receipt(booking, invoice, None)
    else:
        set_invoice_status(booking, invoice, InvoiceStatus(outcome), None)
    await save_booking(context, booking)
    return RedirectResponse(f"/pay/{token}?lang={locale}", 303)
