{% extends "base.html" %}
{% from "field.html" import render_field %}
{% block title %}Enter the code{% endblock %}
{% block content %}
<p class="supporting">
  We sent a 6-digit code by SMS to <strong class="phone">{{ form.phone | format_phone_number }}</strong>.
  <a href="delete-account">Change</a>
</p>
<div class="card">
  <h2>This cannot be undone</h2>
  <form method="post">
    <input type="hidden" name="step" value="confirm_code">
    <input type="hidden" name="phone" value="{{ form.phone }}">
    {{ render_field("code", "6-digit code", errors.code, name="code", inputmode="numeric",
                    autocomplete="one-time-code") }}
    <button class="destructive">Delete my account</button>
  </form>
  <form method="post">
    <input type="hidden" name="step" value="send_code">
    <input type="hidden" name="phone" value="{{ form.phone }}">
    <button>Resend code</button>
  </form>
</div>
{% endblock %}
