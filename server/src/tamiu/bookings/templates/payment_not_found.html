{% extends "core/templates/page.html" %}
{% block content %}
<section class="card">
  <strong>{{ t("This payment link is not valid", "Tautan pembayaran ini tidak berlaku") }}</strong>
  <p>{{ t("Open your booking in the Tamiu app and tap Pay.", "Buka pemesanan Anda di aplikasi Tamiu lalu ketuk Bayar.") }}</p>
</section>
{% endblock %}
