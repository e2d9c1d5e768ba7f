<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 24px 16px; background: #f4f6fa; color: #2a3b52; font: 15px/1.5 'Nunito Sans', Arial, sans-serif">
    <div style="max-width: 480px; margin: 0 auto; padding: 24px; border-radius: 22px; background: #ffffff">
      {% if mail.letterhead %}
      <table role="presentation" style="width: 100%; margin-bottom: 20px; padding-bottom: 14px; border-bottom: 2px solid #1a8fa1; border-spacing: 0">
        <tr>
          {% if mail.logo_url %}
          <td style="padding: 0 12px 0 0"><img src="{{ mail.logo_url }}" alt="" style="display: block; max-width: 140px; max-height: 48px; border-radius: 8px"></td>
          {% endif %}
          <td style="width: 100%; padding: 0; color: #223d69; font-size: 17px; font-weight: 800">{{ mail.letterhead.organisation_name }}</td>
        </tr>
      </table>
      {% endif %}
      <h1 style="margin: 0 0 16px; color: #223d69; font-size: 20px">{{ mail.subject }}</h1>
      {% for paragraph in mail.paragraphs %}
      <p style="white-space: pre-line">{{ paragraph }}</p>
      {% endfor %}
      {% if mail.code %}
      <p style="padding: 14px; border-radius: 14px; background: #e8f4f6; color: #0b6573; font-size: 22px; font-weight: 800; letter-spacing: 2px; text-align: center">{{ mail.code }}</p>
      {% endif %}
      {% if mail.action %}
      <a href="{{ mail.action.url }}" style="display: block; padding: 14px; border-radius: 14px; background: #223d69; color: #ffffff; font-weight: 800; text-align: center; text-decoration: none">{{ mail.action.label }}</a>
      {% endif %}
    </div>
    {% if mail.letterhead %}
    <p style="max-width: 480px; margin: 16px auto 0; color: #5a6981; font-size: 13px; text-align: center">
      {% for line in [[mail.letterhead.phone, mail.letterhead.email] | select | join(" · "), mail.letterhead.footer] if line %}
      {{ line }}<br>
      {% endfor %}
    </p>
    {% endif %}
    <p style="color: #5a6981; font-size: 13px; text-align: center">
      Sent with Faunaday
      {% if mail.footer_link %}
      · <a href="{{ mail.footer_link.url }}" style="color: #0b6573">{{ mail.footer_link.label }}</a>
      {% endif %}
    </p>
  </body>
</html>
