<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="dark">
    <title>{{ subject }}</title>
  </head>
  <body style="margin:0;background:#0A0E14">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:#0A0E14">
      <tr>
        <td align="center" style="padding:24px 16px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px;color:#F4F6F9;font:15px/22px 'Plus Jakarta Sans',Helvetica,Arial,sans-serif">
            <tr><td style="padding-bottom:16px;color:#FF8A33;font-size:22px;font-weight:700">Haulyard</td></tr>
            <tr><td style="padding:24px;border-radius:18px;background:#161C26">{% block content %}{% endblock %}</td></tr>
            <tr><td style="padding-top:16px;color:#9AA4B2;font-size:13px">{% block footer %}Trucks, trailers and parts across Australia and New Zealand.{% endblock %}</td></tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
