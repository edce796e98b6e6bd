{% extends "core/templates/page.html" %}

{% block style %}
main { grid-template-columns: auto 1fr; align-items: center; padding-top: 8px; }
main > :not(.logo, h1) { grid-column: 1 / -1; }
.logo { width: 32px; }
h1 { font-size: 19px; }
h2 { margin: 0; font-size: 17px; }
dl { display: grid; gap: 8px; margin: 0; }
dl div { display: flex; justify-content: space-between; gap: 16px; }
dt { flex-shrink: 0; color: var(--text-secondary); }
dd { margin: 0; font-weight: 700; text-align: right; overflow-wrap: anywhere; }
.amount { color: var(--text); font-size: 28px; font-weight: 700; line-height: 34px; }
.summary { gap: 4px; }
.summary dl { margin-top: 8px; }
.selectable { user-select: all; -webkit-user-select: all; }
.code { padding: 12px; }
.qris { justify-self: center; width: 100%; max-width: 240px; border-radius: 14px; background: #ffffff; }
.notice { gap: 4px; background: var(--tonal); }
.notice p { color: var(--text); }
form { position: sticky; bottom: 0; margin: 0 -16px; padding: 12px 16px; background: var(--background); }
.button:active { background: #165a5a; }
.hint { font-size: 13px; line-height: 18px; text-align: center; }
.language { justify-self: center; padding: 13px 16px; color: var(--accent); font-weight: 700; }
{% endblock %}

{% block content %}
{% set notices = {
  "reported": (
    t("We are checking your transfer", "Kami sedang memeriksa transfer Anda"),
    t("You do not need to pay again. We will notify you when it arrives.", "Anda tidak perlu membayar lagi. Kami akan memberi tahu saat dana masuk.")),
  "paid": (
    t("Payment received", "Pembayaran diterima"),
    t("Thank you. Follow your booking in the Tamiu app.", "Terima kasih. Pantau pemesanan Anda di aplikasi Tamiu.")),
  "failed": (
    t("We did not receive this payment", "Pembayaran ini tidak kami terima"),
    t("Open your booking in the Tamiu app to get a new invoice.", "Buka pemesanan Anda di aplikasi Tamiu untuk mendapat tagihan baru.")),
  "expired": (
    t("This invoice has expired", "Tagihan ini sudah kedaluwarsa"),
    t("Do not pay it. Open your booking to get a new one. If you already sent the money, tell Tamiu support the invoice number.", "Jangan dibayar. Buka pemesanan Anda untuk mendapat tagihan baru. Jika dana sudah terkirim, sampaikan nomor tagihan ke dukungan Tamiu.")),
  "void": (
    t("This invoice is no longer valid", "Tagihan ini tidak berlaku lagi"),
    t("The booking was changed or cancelled. If you already sent the money, tell Tamiu support the invoice number.", "Pemesanan diubah atau dibatalkan. Jika dana sudah terkirim, sampaikan nomor tagihan ke dukungan Tamiu.")),
  "refund_due": (
    t("This payment will be refunded", "Pembayaran ini akan dikembalikan"),
    t("Send your bank details to Tamiu support in the app.", "Kirim data rekening Anda ke dukungan Tamiu di aplikasi.")),
  "refunded": (
    t("This payment was refunded", "Pembayaran ini sudah dikembalikan"),
    t("Nothing more is owed.", "Tidak ada tagihan lagi.")),
} %}

{% if invoice.status != "open" %}
<section class="card notice" role="status">
  <h2>{{ notices[invoice.status][0] }}</h2>
  <p>{{ notices[invoice.status][1] }}</p>
</section>
{% endif %}

<section class="card summary">
  <p>{{ service_name }}</p>
  <p class="amount">{{ amount }}</p>
  <dl>
    <div><dt>{{ t("Invoice", "Tagihan") }}</dt><dd class="selectable">{{ invoice.number }}</dd></div>
    {% if invoice.status == "open" %}
    <div><dt>{{ t("Pay by", "Bayar sebelum") }}</dt><dd>{{ deadline }}</dd></div>
    {% endif %}
  </dl>
</section>

{% if invoice.status == "open" %}
{% if account_number %}
<section class="card">
  <h2>{{ t("Bank transfer", "Transfer bank") }}</h2>
  <p class="code">{{ account_number }}</p>
  <dl>
    <div><dt>Bank</dt><dd>{{ bank_name }}</dd></div>
    <div><dt>{{ t("Account name", "Atas nama") }}</dt><dd>{{ account_name }}</dd></div>
    <div><dt>{{ t("Transfer note", "Berita transfer") }}</dt><dd class="selectable">{{ invoice.number }}</dd></div>
  </dl>
</section>
{% endif %}

{% if has_qris %}
<section class="card">
  <h2>QRIS</h2>
  <img class="qris" src="/pay/qris" alt="{{ t('QRIS payment code', 'Kode pembayaran QRIS') }}" />
  <p>{{ t("Take a screenshot, open it in your bank or e-wallet app, and enter the exact amount.", "Ambil tangkapan layar, buka di aplikasi bank atau dompet digital Anda, lalu masukkan jumlah yang tepat.") }}</p>
</section>
{% endif %}

{% if not account_number and not has_qris %}
<section class="card">
  <h2>{{ t("How to pay", "Cara membayar") }}</h2>
  <p>{{ t("Ask Tamiu support in the app for the account details, and quote the invoice number.", "Minta data rekening ke dukungan Tamiu di aplikasi, dan sebutkan nomor tagihan.") }}</p>
</section>
{% endif %}

<p class="hint">{{ t("After you send the money, tell us below. The invoice then stays open while we check it.", "Setelah mengirim dana, beri tahu kami di bawah. Tagihan tetap berlaku selama kami memeriksanya.") }}</p>
<form method="post" action="?lang={{ locale }}">
  <button class="button">{{ t("I have sent the money", "Saya sudah mengirim dana") }}</button>
</form>
{% endif %}

<a class="language" href="?lang={{ t('id', 'en') }}" lang="{{ t('id', 'en') }}">{{ t("Bahasa Indonesia", "English") }}</a>
{% endblock %}
