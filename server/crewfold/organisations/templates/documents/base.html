<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>{{ title }}</title>
<style>
  @page { size: A4; margin: 18mm; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: #1a1a1a; font: 10.5pt/1.5 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif; overflow-wrap: break-word; }
  h1 { margin: 0 0 6mm; font-size: 19pt; line-height: 1.25; }
  h2 { margin: 7mm 0 2mm; font-size: 11.5pt; break-after: avoid; }
  p { margin: 0 0 3.5mm; orphans: 3; widows: 3; }
  table { width: 100%; margin-bottom: 4mm; border-collapse: collapse; }
  thead { display: table-header-group; }
  tfoot { display: table-row-group; }
  tr, .unbroken { break-inside: avoid; }
  th, td { padding: 2mm 2.5mm; border-bottom: 0.25mm solid #e2e8f0; text-align: left; vertical-align: top; overflow-wrap: anywhere; }
  thead th { background: #f5f7fa; color: #5b6472; font-size: 9pt; }
  .number { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .total th, .total td { border: 0; background: #f3f0ff; font-size: 12pt; font-weight: 700; }
  .muted { color: #5b6472; }
  .facts { display: flex; flex-wrap: wrap; margin: 0 0 4mm; }
  .facts > div { width: 33.3%; padding: 0 4mm 3mm 0; }
  .facts dt { color: #5b6472; font-size: 9pt; }
  .facts dd { margin: 0; font-weight: 600; }
  .letterhead { display: flex; justify-content: space-between; align-items: flex-end; padding-bottom: 4mm; }
  .letterhead-name { font-size: 16pt; font-weight: 700; line-height: 1.25; }
  .letterhead-sender { min-width: 0; }
  .letterhead-sender .muted, .letterhead-reference { font-size: 9pt; }
  .letterhead-reference { flex: none; max-width: 60mm; margin-left: 8mm; text-align: right; }
  .letterhead-rule { height: 0.8mm; margin-bottom: 9mm; background: linear-gradient(to right, #0e7490, #7b2fbe); }
  {% block styles %}{% endblock %}
</style>
</head>
<body>
<header class="letterhead">
  <div class="letterhead-sender">
    <div class="letterhead-name"><bdi>{{ organisation.name }}</bdi></div>
    {% if organisation.address %}<div class="muted"><bdi>{{ organisation.address|linebreaksbr }}</bdi></div>{% endif %}
    <div class="muted">{{ organisation.phone }}{% if organisation.phone and organisation.email %} · {% endif %}{{ organisation.email }}</div>
  </div>
  <div class="letterhead-reference">{% block reference %}{% endblock %}</div>
</header>
<div class="letterhead-rule"></div>
<main>{% block content %}{% endblock %}</main>
</body>
</html>
