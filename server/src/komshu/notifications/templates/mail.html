<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #eff6ec; font-family: system-ui, sans-serif">
    <div style="max-width: 480px; margin: 0 auto; padding: 24px; border-radius: 20px; background: #fff">
      <p style="margin: 0; font-size: 18px; font-weight: 800; color: #1e7550">Komshu</p>
      <h1 style="margin: 16px 0; font-size: 22px; line-height: 28px; color: #14211a">{{ subject }}</h1>
      {% for paragraph in paragraphs %}
      <p style="margin: 12px 0 0; font-size: 15px; line-height: 22px; color: #526258">{{ paragraph }}</p>
      {% endfor %}
    </div>
  </body>
</html>
