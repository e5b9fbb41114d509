{% extends "documents/base.html" %}

{% block styles %}
  main { font-size: 11.5pt; line-height: 1.7; }
  h1 { margin: 14mm 0 1mm; font: 700 25pt/1.2 Georgia, "Noto Serif", serif; }
  .recipient { margin: 12mm 0 10mm; }
  .recipient-name { font-size: 15pt; font-weight: 700; line-height: 1.3; }
  .signature { width: 80mm; margin-top: 24mm; padding-top: 2mm; border-top: 0.25mm solid #1a1a1a; line-height: 1.4; }
  .award { display: flex; flex-direction: column; justify-content: center; min-height: 210mm; padding: 8mm 12mm; border: 1.2mm double #7b2fbe; text-align: center; -webkit-box-decoration-break: clone; box-decoration-break: clone; }
  .award h1 { margin-top: 0; color: #7b2fbe; font-size: 28pt; }
  .award .recipient-name { font: 700 23pt/1.3 Georgia, "Noto Serif", serif; }
  .award .signature { margin: 18mm auto 0; }
{% endblock %}

{% block reference %}
  <div><strong>{{ reference }}</strong></div>
  <div class="muted">{{ content.date }}</div>
{% endblock %}

{% block content %}
<article{% if is_award %} class="award"{% endif %}>
  <h1>{{ content.title }}</h1>
  <div class="muted">{{ content.subtitle }}</div>
  <div class="recipient">
    {% if is_award %}<div class="muted">Presented to</div>{% endif %}
    <div class="recipient-name"><bdi>{{ content.recipient_name }}</bdi></div>
    <div class="muted">{{ content.recipient_role }}</div>
  </div>
  {% for paragraph in content.paragraphs %}<p dir="auto">{{ paragraph }}</p>{% endfor %}
  <div class="signature unbroken">
    <div><strong><bdi>{{ content.signatory_name }}</bdi></strong></div>
    <div class="muted"><bdi>{{ content.signatory_title }}</bdi></div>
  </div>
</article>
{% endblock %}
