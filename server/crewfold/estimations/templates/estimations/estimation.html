{% extends "documents/base.html" %}

{% block styles %}
  .lines { table-layout: fixed; font-size: 9.5pt; }
  .lines td, .lines th { padding-block: 1.5mm; }
  .lines tfoot th, .lines tfoot td { border: 0; font-weight: 700; }
  .lines tfoot tr { break-before: avoid; }
  .closing { display: flex; align-items: flex-start; margin-top: 6mm; }
  .notes { flex: 1; min-width: 0; padding: 2mm 8mm 0 0; font-size: 9.5pt; }
  .summary { width: 96mm; }
  .summary tr:not(.total) th { font-weight: 400; }
  @page { @bottom-right { content: "{{ estimation.reference }} · page " counter(page) " of " counter(pages); color: #5b6472; font: 8pt sans-serif; } }
{% endblock %}

{% block reference %}<strong>{{ estimation.reference }}</strong><div class="muted">{{ date }}</div>{% endblock %}

{% block content %}
<h1>Estimation</h1>
<dl class="facts">
  <div><dt>Customer</dt><dd><bdi>{{ estimation.task.project.customer }}</bdi></dd></div>
  <div><dt>Project</dt><dd><bdi>{{ estimation.task.project.name }}</bdi></dd></div>
  <div><dt>Work</dt><dd><bdi>{{ estimation.task.title }}</bdi></dd></div>
  <div><dt>Prepared by</dt><dd><bdi>{{ estimation.author.name }}</bdi></dd></div>
  <div><dt>Estimated total</dt><dd>{{ total }}</dd></div>
</dl>

{% for section in sections %}
<h2>{{ section.title }}{% if section.is_overhead %} <span class="muted">· covered by the {{ overhead_pct }}% below</span>{% endif %}</h2>
<table class="lines">
  <colgroup><col style="width: 11mm"><col><col style="width: 24mm"><col style="width: 29mm"><col style="width: 35mm"></colgroup>
  <thead>
    <tr>
      <th>No.</th><th>Description</th><th class="number">Quantity</th>
      <th class="number">Rate ({{ organisation.currency }})</th><th class="number">Amount ({{ organisation.currency }})</th>
    </tr>
  </thead>
  <tbody>
    {% for line in section.lines %}
    <tr>
      <td class="muted">{{ forloop.counter }}</td><td><bdi>{{ line.desc }}</bdi></td><td class="number">{{ line.qty }}</td>
      <td class="number">{{ line.rate }}</td><td class="number{% if section.is_overhead %} muted{% endif %}">{{ line.amount }}</td>
    </tr>
    {% endfor %}
  </tbody>
  {% if not section.is_overhead %}
  <tfoot><tr><th colspan="4" class="number">{{ section.title }} total</th><td class="number">{{ section.total }}</td></tr></tfoot>
  {% endif %}
</table>
{% endfor %}

<div class="closing unbroken">
  <div class="notes">
    {% if estimation.notes %}<strong>Notes</strong><p dir="auto">{{ estimation.notes|linebreaksbr }}</p>{% endif %}
  </div>
  <table class="summary">
    <tr><th>Materials and labour</th><td class="number">{{ subtotal }}</td></tr>
    <tr><th>Overheads, {{ overhead_pct }}%</th><td class="number">{{ overhead_amount }}</td></tr>
    <tr class="total"><th>Total</th><td class="number">{{ total }}</td></tr>
  </table>
</div>
{% endblock %}
