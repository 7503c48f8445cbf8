<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark light" />
    <title>{% block title %}{% endblock %} · Sahra</title>
    <style>
      :root {
        --background: #120c0a;
        --container: #1e1613;
        --foreground: #f7f0e8;
        --muted: #c2b4a8;
        --brand: #ff7443;
        --on-brand: #1c0b05;
      }
      @media (prefers-color-scheme: light) {
        :root {
          --background: #faf5ec;
          --container: #ffffff;
          --foreground: #1f1410;
          --muted: #5a4c43;
          --brand: #b93c14;
          --on-brand: #ffffff;
        }
      }
      body {
        box-sizing: border-box;
        max-width: 40rem;
        margin: 0 auto;
        padding: 1.5rem 1.25rem 4rem;
        background: var(--background);
        color: var(--foreground);
        font: 500 1rem/1.5 Manrope, system-ui, sans-serif;
        overflow-wrap: anywhere;
      }
      header {
        display: flex;
        align-items: center;
        gap: 0.5rem;
        margin-bottom: 3rem;
        font-size: 1.5rem;
        font-weight: 800;
      }
      h1 {
        margin: 0 0 0.75rem;
        font-size: 2rem;
        font-weight: 800;
        line-height: 1.125;
        letter-spacing: -0.5px;
      }
      h2 {
        margin: 2rem 0 0.5rem;
        font-size: 1.1875rem;
        font-weight: 800;
      }
      a {
        color: var(--brand);
      }
      .muted {
        color: var(--muted);
      }
      .button {
        display: inline-block;
        margin-top: 1rem;
        padding: 0.875rem 1.75rem;
        border: 0;
        border-radius: 999px;
        background: var(--brand);
        color: var(--on-brand);
        font: inherit;
        font-weight: 700;
        text-decoration: none;
      }
    </style>
    {% block head %}{% endblock %}
  </head>
  <body>
    <header>
      <svg width="28" height="28" viewBox="0 0 28 28" fill="#ff7443" aria-hidden="true">
        <path d="M1 15a13 13 0 0 1 26 0z" />
        <rect x="3" y="17.5" width="22" height="3" rx="1.5" />
        <rect x="8" y="23" width="12" height="3" rx="1.5" />
      </svg>
      Sahra
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
