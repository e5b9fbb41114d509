{% extends "documents/base.html" %}

{% block styles %}
  td:first-child { width: 38%; }
{% endblock %}

{% block reference %}{% if is_draft %}<strong>Draft, not yet posted</strong>{% else %}Private and confidential{% endif %}{% endblock %}

{% block content %}
<h1>Payslip for {{ month }}</h1>
<dl class="facts">
  <div><dt>Employee</dt><dd><bdi>{{ payslip.employee_name }}</bdi></dd></div>
  <div><dt>Employee number</dt><dd><bdi>{{ payslip.employee_number }}</bdi></dd></div>
  <div><dt>Department</dt><dd><bdi>{{ payslip.department }}</bdi></dd></div>
  {% if payslip.job_title %}<div><dt>Job title</dt><dd><bdi>{{ payslip.job_title }}</bdi></dd></div>{% endif %}
  <div><dt>Joined</dt><dd>{{ payslip.join_date|date:"j F Y" }}</dd></div>
  {% if payslip.exit_date %}<div><dt>Last day</dt><dd>{{ payslip.exit_date|date:"j F Y" }}</dd></div>{% endif %}
  {% if payslip.iban %}<div><dt>Bank account</dt><dd>Ending {{ payslip.iban|slice:"-4:" }}</dd></div>{% endif %}
</dl>
<table>
  {% for heading, rows in pay_sections %}
  <tbody>
    <tr><th colspan="2">{{ heading }}</th><th class="number muted">{{ organisation.currency }}</th></tr>
    {% include "payroll/rows.html" %}
  </tbody>
  {% endfor %}
  <tfoot><tr class="total"><th colspan="2">Net pay</th><td class="number">{{ net }}</td></tr></tfoot>
</table>
{% if payslip.unrecovered %}<p class="muted">Net pay cannot be below zero, so {{ unrecovered }} was not recovered.</p>{% endif %}
<div class="unbroken">
  <h2>End-of-service gratuity</h2>
  <p class="muted">Set aside for when your service ends. It is not part of this month's pay.</p>
  <table>
    {% include "payroll/rows.html" with rows=gratuity_rows %}
    <tr><th>To date</th><td class="muted">{{ payslip.years_of_service }} years of service</td><th class="number">{{ gratuity_to_date }}</th></tr>
  </table>
</div>
{% endblock %}
