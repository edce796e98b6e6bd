{% extends "core/templates/page.html" %}
{% block content %}
<section class="card">
  <a class="button" href="{{ app_url }}">{{ t("Open in Tamiu", "Buka di Tamiu") }}</a>
  <p>{{ t("Or enter this code in the Tamiu app:", "Atau masukkan kode ini di aplikasi Tamiu:") }}</p>
  <p class="code">{{ code }}</p>
</section>
{% endblock %}
