<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="robots" content="noindex">
    <title>{{ title }} · Komshu</title>
    {% block metadata %}{% endblock %}
    <style>{% include "page.css" %}</style>
  </head>
  <body>
    <header>
      <svg width="36" height="36" viewBox="0 0 64 64" aria-hidden="true">
        <rect width="64" height="64" rx="18" fill="#2e8862"/>
        <g fill="none" stroke-linecap="round" stroke-linejoin="round">
          <path d="M15 27 32 13l17 14v22H15z" stroke="#fff" stroke-width="3.5"/>
          <path d="M24.5 31h15l-4-4M39.5 38h-15l4 4" stroke="#ffd66b" stroke-width="3.2"/>
        </g>
      </svg>
      Komshu
    </header>
    <main>
      {% block photo %}{% endblock %}
      <div class="details">
        <h1>{{ title }}</h1>
        {% block details %}{% endblock %}
        <a href="{{ app_url }}">{{ texts.OPEN_APP.format(locale) }}</a>
      </div>
    </main>
    <footer>{{ texts.TAGLINE.format(locale) }}</footer>
  </body>
</html>
