{% macro render_field(id, label, error) %}
<div class="field">
  <label for="{{ id }}">{{ label }}</label>
  <input id="{{ id }}" required{{ kwargs | xmlattr }}
    {%- if error %} aria-invalid="true" aria-describedby="{{ id }}-error" autofocus{% endif %}>
  {% if error %}<p id="{{ id }}-error" role="alert">{{ error }}</p>{% endif %}
</div>
{% endmacro %}
