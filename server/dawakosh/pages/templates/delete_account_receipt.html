{% extends "base.html" %}
{% block title %}Request received{% endblock %}
{% block content %}
<div class="card">
  {% if form.step == "lost_sim" %}
  <p class="banner positive" role="status">If this number has an account, we will contact you.</p>
  <p>Nothing is deleted until we have checked that the account is yours. This takes up to 30 days.</p>
  {% else %}
  <p class="banner positive" role="status">If this number has an account, we will delete it within 30 days.</p>
  <p>You need not do anything more. If you change your mind before then, contact us.</p>
  {% endif %}
</div>
{% endblock %}
