<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{{ title }} · Tamiu</title>
    <style>
      @font-face { font-family: Quicksand; font-weight: 500; font-display: swap; src: url("/static/Quicksand_500Medium.ttf"); }
      @font-face { font-family: Quicksand; font-weight: 700; font-display: swap; src: url("/static/Quicksand_700Bold.ttf"); }
      :root {
        color-scheme: light dark;
        --background: #f2f8f8; --surface: #ffffff; --tonal: #dff0ef;
        --text: #162222; --text-secondary: #5e6e6e; --accent: #157575;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #111818; --surface: #1a2323; --tonal: #223838;
          --text: #f0f5f5; --text-secondary: #abbaba; --accent: #5fd4cf;
        }
      }
      * { box-sizing: border-box; }
      body { margin: 0; background: var(--background); color: var(--text); font: 500 15px/22px Quicksand, ui-rounded, system-ui, sans-serif; }
      main { display: grid; gap: 12px; max-width: 440px; margin: 0 auto; padding: 24px 16px; }
      h1 { margin: 0; font-size: 22px; line-height: 28px; }
      p { margin: 0; color: var(--text-secondary); }
      .logo { width: 56px; color: var(--accent); }
      .card { display: grid; gap: 12px; padding: 16px; border-radius: 24px; background: var(--surface); }
      .code { padding: 16px; border-radius: 14px; background: var(--tonal); color: var(--text); font-size: 22px; font-weight: 700; letter-spacing: 2px; text-align: center; overflow-wrap: anywhere; user-select: all; }
      .button { display: block; width: 100%; padding: 16px 22px; border: 0; border-radius: 999px; background: #218383; color: #ffffff; font: inherit; font-size: 16px; font-weight: 700; line-height: 20px; text-align: center; text-decoration: none; }
      {% block style %}{% endblock %}
    </style>
  </head>
  <body>
    <main>
      {% include "core/templates/logo.svg" %}
      <h1>{{ title }}</h1>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
