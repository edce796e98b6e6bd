<!doctype html>
<html lang="{{ locale }}">
  <body style="margin: 0; padding: 24px 16px; background: #f2f8f8; color: #162222; font: 15px/22px Quicksand, Arial, sans-serif">
    <div style="max-width: 520px; margin: 0 auto; padding: 24px; border-radius: 24px; background: #ffffff">
      <p style="margin: 0 0 16px; color: #157575; font-size: 19px; font-weight: 700">Tamiu</p>
      <h1 style="margin: 0 0 16px; font-size: 22px; line-height: 28px">{{ subject }}</h1>
      {% for paragraph in paragraphs %}
      <p style="margin: 0 0 16px; white-space: pre-line">{{ paragraph }}</p>
      {% endfor %}
      {% if code %}
      <p style="margin: 0 0 16px; padding: 16px; border-radius: 14px; background: #dff0ef; font-size: 28px; font-weight: 700; letter-spacing: 4px; text-align: center">{{ code }}</p>
      {% endif %}
      {% if link_url %}
      <a href="{{ link_url }}" style="display: inline-block; padding: 16px 22px; border-radius: 999px; background: #218383; color: #ffffff; font-weight: 700; text-decoration: none">{{ t("Open in Tamiu", "Buka di Tamiu") }}</a>
      {% endif %}
    </div>
  </body>
</html>
