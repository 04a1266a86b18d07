<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light" />
    <title>{{ subject }}</title>
  </head>
  {# Many mail clients drop style sheets, SVG and remote images, so styles are inline and the logo is text. #}
  <body style="margin: 0; padding: 0; background: #e1f3e8">
    <div style="max-width: 480px; margin: 0 auto; padding: 28px 16px; font-family: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere">
      <p style="margin: 0 4px 16px; font-size: 22px; font-weight: 800; color: #1e7550">Komshu</p>
      <div style="padding: 24px; border: 1px solid #d3e6d9; border-bottom: 3px solid #a9d6be; border-radius: 20px; background: #ffffff">
        <h1 style="margin: 0; font-size: 21px; line-height: 28px; color: #14211a">{{ subject }}</h1>
        {% for paragraph in paragraphs %}
        <p style="margin: 14px 0 0; font-size: 16px; line-height: 24px; color: {{ '#14211a' if loop.first else '#526258' }}">{{ paragraph }}</p>
        {% endfor %}
      </div>
    </div>
  </body>
</html>
