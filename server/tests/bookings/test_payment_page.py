import logging

import httpx
import pytest
from pydantic import ValidationError

from dev.fakes import payment_page
from dev.settings import DevSettings
from tamiu.app import create_api
from tests.bookings.factories import build_page_url, fetch_booking, report_transfer


@pytest.fixture
def page_url(factory, booking):
    return build_page_url(factory, booking)


@pytest.fixture
async def submit_fake_page(runtime, page_url):
    api = create_api()
    api.state.runtime = runtime
    api.include_router(payment_page.router)
    async with httpx.AsyncClient(transport=httpx.ASGITransport(api)) as client:
        fake_url = page_url.replace("/pay/", "/dev/pay/")
        yield lambda outcome: client.post(fake_url, data={"outcome": outcome})


async def test_page_shows_the_invoice_and_the_bank_account(runtime, anonymous, booking, page_url):
    page = (await anonymous.get(page_url)).text

    assert "400,000 IDR" in page
    assert booking["invoices"][0]["number"] in page
    assert runtime.settings.payment_account_number in page


async def test_page_is_shown_in_indonesian(anonymous, page_url):
    page = (await anonymous.get(page_url, params={"lang": "id"})).text

    assert "Rp 400.000" in page
    assert "Saya sudah mengirim dana" in page


async def test_page_shows_no_personal_data(anonymous, guest, page_url):
    page = (await anonymous.get(page_url)).text

    assert not [text for text in (guest.name, guest.email, "Kemuning", "NV 482") if text in page]


async def test_page_shows_the_configured_qris_image(
    runtime, monkeypatch, tmp_path, anonymous, page_url
):
    image_path = tmp_path / "qris.png"
    image_path.write_bytes(b"image")
    monkeypatch.setattr(runtime.settings, "payment_qris_image", image_path)

    assert 'src="/pay/qris"' in (await anonymous.get(page_url)).text
    assert (await anonymous.get("http://localhost/pay/qris")).content == b"image"


async def test_reported_transfer_is_acknowledged_on_the_page(factory, anonymous, booking, page_url):
    await report_transfer(factory, booking)

    assert "We are checking your transfer" in (await anonymous.get(page_url)).text


@pytest.mark.parametrize("method", ["GET", "POST"])
async def test_link_with_a_wrong_signature_is_404(anonymous, page_url, method):
    assert (await anonymous.request(method, f"{page_url[:-1]}é")).status_code == 404


async def test_malformed_link_is_404(anonymous):
    assert (await anonymous.get("http://localhost/pay/unknown")).status_code == 404


async def test_token_is_not_logged(caplog, anonymous, page_url):
    with caplog.at_level(logging.INFO, "tamiu"):
        await anonymous.get(page_url)

    [record] = [record for record in caplog.records if record.name.startswith("tamiu")]
    assert record.fields["route"] == "/pay/{token}"


async def test_production_app_has_no_fake_page(anonymous, page_url):
    assert (await anonymous.get(page_url.replace("/pay/", "/dev/pay/"))).status_code == 404


@pytest.mark.parametrize("outcome", ["paid", "failed", "expired"])
async def test_fake_page_sets_the_payment_status(submit_fake_page, guest, booking, outcome):
    await submit_fake_page(outcome)

    assert (await fetch_booking(guest, booking))["paymentStatus"] == outcome


async def test_fake_page_cannot_pay_a_closed_invoice(submit_fake_page):
    await submit_fake_page("expired")

    assert (await submit_fake_page("paid")).status_code == 409


async def test_page_refers_to_support_without_payment_details(
    runtime, monkeypatch, anonymous, page_url
):
    monkeypatch.setattr(runtime.settings, "payment_account_number", None)

    assert "Ask Tamiu support" in (await anonymous.get(page_url)).text


def test_incomplete_bank_account_is_refused_at_start_up():
    with pytest.raises(ValidationError, match="must be set together"):
        DevSettings(payment_bank_name=None)
