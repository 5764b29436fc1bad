<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Topsheet</title>
    <style>
      :root {
        color-scheme: light dark;
        --background: #e3edf4;
        --surface: #ffffff;
        --text: #0e1a22;
        --primary: #0a4d78;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #0a151d;
          --surface: #172833;
          --text: #f4f8fb;
          --primary: #8cc8f2;
        }
      }
      body {
        max-width: 40rem;
        margin: 0 auto;
        padding: 2rem 1rem;
        background: var(--background);
        color: var(--text);
        font: 1.0625rem/1.5 system-ui, sans-serif;
      }
      section {
        margin: 0.75rem 0;
        padding: 0.25rem 1.25rem;
        border-radius: 1.25rem;
        background: var(--surface);
      }
      h2 {
        font-size: 1.25rem;
      }
      ul {
        padding-left: 1.25rem;
      }
      a {
        color: var(--primary);
        overflow-wrap: anywhere;
      }
      nav a {
        display: inline-block;
        padding: 0.625rem 1rem 0.625rem 0;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
    <nav>
      <a href="?language=en" lang="en">English</a>
      <a href="?language=it" lang="it">Italiano</a>
      <a href="?language=es" lang="es">Español</a>
    </nav>
  </body>
</html>
