<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 24px 12px; background: #f8f9fa; font-family: system-ui, sans-serif; color: #1f2937">
    <div style="max-width: 520px; margin: 0 auto; background: #ffffff; border-radius: 16px; overflow: hidden">
      <div style="padding: 16px 24px; background: #0077b6; color: #ffffff; font-size: 20px; font-weight: 700">
        Portone
      </div>
      <div style="padding: 24px; font-size: 16px; line-height: 24px; overflow-wrap: anywhere">
        <h1 style="margin: 0 0 16px; font-size: 20px; line-height: 26px">{{ title }}</h1>
        <p style="margin: 0">{% for line in body.splitlines() %}{{ line }}<br />{% endfor %}</p>
        {% if link %}
        <a
          href="{{ link }}"
          style="
            display: inline-block;
            margin-top: 24px;
            padding: 14px 24px;
            border-radius: 12px;
            background: #0077b6;
            color: #ffffff;
            font-weight: 700;
            text-decoration: none;
          "
          >Open the job</a
        >
        {% endif %}
      </div>
    </div>
  </body>
</html>
