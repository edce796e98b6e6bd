{% extends "core/templates/page.html" %}
{% block content %}
<section class="card">
  <p>{{ message }}</p>
</section>
{% endblock %}
