{% extends "base.html" %}
{% from "field.html" import render_field %}
{% block title %}Delete your account{% endblock %}
{% block content %}
{% set is_lost_sim = form.step == "lost_sim" %}
<p class="supporting">
  This removes your profile, firm, stock list, posts, comments and notifications, and cannot be
  undone.
</p>
<p class="banner information">
  A request from this page is completed within 30 days. To delete at once, open
  <strong>Profile › Delete account</strong> in the app.
</p>
<form class="card" method="post">
  <h2>Confirm your number</h2>
  <input type="hidden" name="step" value="send_code">
  {{ render_field("phone", "Mobile number", not is_lost_sim and errors.phone, name="phone",
                  type="tel", autocomplete="tel", placeholder="10-digit number",
                  value="" if is_lost_sim else form.phone) }}
  <button class="filled">Send code</button>
</form>
<details class="card"{% if is_lost_sim %} open{% endif %}>
  <summary>I no longer have this SIM</summary>
  <p class="supporting">We will contact you and check that the account is yours before we delete it.</p>
  <form method="post">
    <input type="hidden" name="step" value="lost_sim">
    {{ render_field("lost-phone", "Number you signed up with", is_lost_sim and errors.phone,
                    name="phone", type="tel", placeholder="10-digit number",
                    value=form.phone if is_lost_sim else "") }}
    {{ render_field("contact", "Email or phone to reach you", errors.contact, name="contact",
                    value=form.contact) }}
    <button>Request deletion</button>
  </form>
</details>
{% endblock %}
