{% extends "core/templates/page.html" %}
{% block style %}
.tonal { background: var(--tonal); color: var(--accent); }
{% endblock %}
{% block content %}
<section class="card">
  <p>Invoice {{ invoice.number }}. This page exists only in development, and no money moves.</p>
  <p class="code">{{ amount }}</p>
</section>
<form class="card" method="post" action="?lang={{ locale }}">
  <button class="button" name="outcome" value="paid">Mark as paid</button>
  <button class="button tonal" name="outcome" value="failed">Mark as failed</button>
  <button class="button tonal" name="outcome" value="expired">Mark as expired</button>
</form>
<a class="button tonal" href="/pay/{{ token }}?lang={{ locale }}">Open the real payment page</a>
{% endblock %}
