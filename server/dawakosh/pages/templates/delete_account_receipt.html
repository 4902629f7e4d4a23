{% extends "base.html" %}
{% block title %}Request received{% endblock %}
{% block content %}
<div class="card receipt">
  <svg width="72" height="72" aria-hidden="true">
    <path d="M23 37l9 9 18-20" stroke-width="4" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>
  {% if form.step == "lost_sim" %}
  <p role="status">If this number has an account, we will contact you.</p>
  <p class="supporting">Nothing is deleted until we have checked that the account is yours. This takes up to 30 days.</p>
  {% else %}
  <p role="status">If this number has an account, we will delete it within 30 days.</p>
  <p class="supporting">You need not do anything more. If you change your mind before then, contact us.</p>
  {% endif %}
</div>
{% endblock %}
