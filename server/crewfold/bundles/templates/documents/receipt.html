{% extends "documents/base.html" %}

{% block reference %}<strong>{{ item.code }}</strong><div class="muted">{{ closed_at }}</div>{% endblock %}

{% block content %}
<h1>{{ heading }}</h1>
<dl class="facts">
  <div><dt>{{ title_label }}</dt><dd><bdi>{{ item.title }}</bdi></dd></div>
  {% if payment %}<div><dt>Payment</dt><dd>{{ payment }}</dd></div>{% endif %}
  {% if refunded_code %}<div><dt>Original bill</dt><dd>{{ refunded_code }}</dd></div>{% endif %}
</dl>
<table>
  <thead>
    <tr><th>Item</th><th class="number">Quantity</th><th class="number">Price</th><th class="number">Amount</th></tr>
  </thead>
  <tbody>
    {% for line in lines %}
    <tr>
      <td><bdi>{{ line.name }}</bdi></td>
      <td class="number"><bdi>{{ line.qty }}</bdi></td>
      <td class="number">{{ line.unit_price }}</td>
      <td class="number">{{ line.amount }}</td>
    </tr>
    {% empty %}
    <tr><td colspan="3">{{ item.amount_note }}</td><td class="number">{{ amount }}</td></tr>
    {% endfor %}
  </tbody>
  <tfoot>
    {% if tax_rate %}
    <tr><td colspan="3" class="muted">Subtotal</td><td class="number">{{ amount }}</td></tr>
    <tr><td colspan="3" class="muted">Tax at {{ tax_rate }}%</td><td class="number">{{ tax_amount }}</td></tr>
    {% endif %}
    <tr class="total"><th colspan="3">Total</th><td class="number">{{ total }}</td></tr>
  </tfoot>
</table>
{% endblock %}
