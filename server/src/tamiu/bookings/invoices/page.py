"""The payment page. Anyone with the link can open it, so it shows no personal data."""

from typing import Annotated

from fastapi import APIRouter, Depends
from fastapi.responses import FileResponse, HTMLResponse, RedirectResponse

from tamiu.access.dependencies import RequestLocale
from tamiu.bookings.errors import InvoiceStatusError
from tamiu.bookings.invoices import service
from tamiu.bookings.labels import TYPE_LABELS
from tamiu.bookings.replies import build_invoice_reply
from tamiu.context import Context, RequestContext
from tamiu.core.errors import NotFoundError
from tamiu.core.i18n import Locale, LocalizedText, format_rupiah, format_wita_date_time
from tamiu.core.pages import render_page

router = APIRouter(include_in_schema=False)

TITLE = LocalizedText(en="Pay for your booking", id="Bayar pemesanan Anda")


async def get_page_locale(request_locale: RequestLocale, lang: Locale | None = None) -> Locale:
    return lang or request_locale


PageLocale = Annotated[Locale, Depends(get_page_locale)]


async def render_payment_page(
    context: Context, token: str, locale: Locale, status_code: int = 200
) -> HTMLResponse:
    title = TITLE.translate(locale)
    try:
        invoice_id = service.parse_payment_token(context.settings, token)
        booking, invoice = await service.load_invoice(context, invoice_id)
    except NotFoundError:
        return render_page(
            "bookings/templates/payment_not_found.html", locale, status_code=404, title=title
        )
    return render_page(
        "bookings/templates/payment.html",
        locale,
        status_code=status_code,
        title=title,
        invoice=build_invoice_reply(invoice),
        service_name=TYPE_LABELS[booking.type].translate(locale),
        amount=format_rupiah(invoice.amount_idr).translate(locale),
        deadline=format_wita_date_time(invoice.expires_at).translate(locale),
        bank_name=context.settings.payment_bank_name,
        account_name=context.settings.payment_account_name,
        account_number=context.settings.payment_account_number,
        has_qris=context.settings.payment_qris_image is not None,
    )


@router.get("/pay/qris")
async def serve_qris_image(context: RequestContext) -> FileResponse:
    if context.settings.payment_qris_image is None:
        raise NotFoundError
    return FileResponse(context.settings.payment_qris_image)


@router.get("/pay/{token}")
async def show_payment_page(
    context: RequestContext, token: str, locale: PageLocale
) -> HTMLResponse:
    return await render_payment_page(context, token, locale)


@router.post("/pay/{token}", response_model=None)
async def report_transfer(
    context: RequestContext, token: str, locale: PageLocale
) -> HTMLResponse | RedirectResponse:
    try:
        await service.report_payment(context, service.parse_payment_token(context.settings, token))
    except (NotFoundError, InvoiceStatusError) as error:
        await context.db.rollback()
        return await render_payment_page(context, token, locale, error.status)
    return RedirectResponse(f"/pay/{token}?lang={locale}", 303)
