<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ heading }}</title>
  </head>
  {# Mail clients drop style sheets, so every style is inline. #}
  <body style="margin: 0; padding: 24px 16px; background: #faf5ec; color: #1f1410; font: 500 16px/24px Manrope, Helvetica, Arial, sans-serif">
    <div style="max-width: 480px; margin: 0 auto; overflow: hidden; border-radius: 20px; background: #ffffff; overflow-wrap: anywhere">
      <div style="padding: 20px 24px; background: #120c0a; color: #ff7443; font-size: 24px; font-weight: 800">Sahra</div>
      <div style="padding: 24px">
        <h1 dir="auto" style="margin: 0 0 16px; font-size: 24px; font-weight: 800; line-height: 28px">{{ heading }}</h1>
        {% if code %}
        <p style="margin: 0 0 16px; padding: 16px; border-radius: 14px; background: #f0e7d9; font-size: 36px; font-weight: 800; letter-spacing: 6px; line-height: 44px; text-align: center">{{ code }}</p>
        {% endif %}
        {% for paragraph in paragraphs %}
        <p dir="auto" style="margin: 0 0 12px; color: #5a4c43">{{ paragraph }}</p>
        {% endfor %}
        {% if action %}
        <a href="{{ action.url }}" style="display: inline-block; margin-top: 8px; padding: 14px 28px; border-radius: 999px; background: #b93c14; color: #ffffff; font-weight: 700; text-decoration: none">{{ action.label }}</a>
        {% endif %}
      </div>
    </div>
  </body>
</html>
