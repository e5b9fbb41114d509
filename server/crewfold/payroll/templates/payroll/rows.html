{% for line, amount in rows %}
<tr>
  <td><bdi>{{ line.description }}</bdi></td>
  <td class="muted">{{ line.explanation }}</td>
  <td class="number">{{ amount }}</td>
</tr>
{% endfor %}
