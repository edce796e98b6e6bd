from datetime import timedelta

from dev.fakes.smtp import SmtpCatcher
from tamiu.notifications.jobs import send_due_emails, send_due_sms
from tamiu.notifications.service import alert_users
from tests.notifications.factories import notify_user


async def test_alert_goes_by_sms_to_the_contact_number(runtime, factory, run_job, sent_sms):
    user = await factory.create_user(email=None, phone="+6281234567890")
    await notify_user(runtime, user, send=alert_users)

    await run_job(send_due_sms)

    assert [sms.to for sms in sent_sms] == ["+6281234567890"]


async def test_email_keeps_markup_as_text(runtime, manager, run_job, sent_emails):
    await notify_user(runtime, manager, send=alert_users)

    await run_job(send_due_emails)

    assert "Room <b>12</b>" in sent_emails[0].text
    assert "Room &lt;b&gt;12&lt;/b&gt;" in sent_emails[0].html


async def test_line_break_in_a_subject_adds_no_header(runtime, manager, run_job, sent_emails):
    await notify_user(runtime, manager, "Hello\r\nBcc: x@example.com", alert_users)

    await run_job(send_due_emails)

    assert sent_emails[0].subject == "Hello Bcc: x@example.com"


async def test_email_is_sent_once_when_smtp_comes_back(runtime, manager, run_job, clock):
    await notify_user(runtime, manager, send=alert_users)
    await run_job(send_due_emails)

    catcher = SmtpCatcher()
    with catcher.listen(runtime.settings):
        for _ in range(2):
            clock.shift(timedelta(minutes=1))
            await run_job(send_due_emails)

    assert [email.to for email in catcher.messages] == [manager.email]


async def test_message_that_raises_does_not_block_the_next(
    runtime, factory, run_job, sent_sms, monkeypatch
):
    send_sms = runtime.adapters.sms_sender.send

    async def fail_for_first_number(phone, text):
        if phone.endswith("1"):
            raise ValueError
        await send_sms(phone, text)

    monkeypatch.setattr(runtime.adapters.sms_sender, "send", fail_for_first_number)
    for phone in ("+6281234567891", "+6281234567892"):
        await notify_user(runtime, await factory.create_user(phone=phone), send=alert_users)

    await run_job(send_due_sms)

    assert [sms.to for sms in sent_sms] == ["+6281234567892"]
