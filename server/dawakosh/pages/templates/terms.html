{% extends "base.html" %}
{% block title %}Terms of use{% endblock %}
{% block content %}
<p class="supporting">By using Dawakosh you agree to these terms with {{ support.operating_entity }}.</p>
<section class="card">
  <h2>What Dawakosh is</h2>
  <p>
    Dawakosh is a trade directory for licensed chemists, wholesalers and other licensed pharmacy
    businesses in India. It is not a pharmacy. It does not sell medicines, gives no medical advice
    and is no party to any deal between members.
  </p>
</section>
<section class="card">
  <h2>Your account</h2>
  <ul>
    <li>You need a valid drug licence, and your details must be true and current.</li>
    <li>You can search and call while we check your licence. Posting opens after verification.</li>
    <li>A change of licence number, firm name, type or city is verified again.</li>
    <li>We can refuse or withdraw verification, and we tell you why.</li>
    <li>You can <a href="delete-account">delete your account</a> at any time.</li>
  </ul>
</section>
<section class="card">
  <h2>Medicine and stock information</h2>
  <ul>
    <li>Prices and compositions can be incomplete or out of date. Check the pack.</li>
    <li>
      A substitute has the same listed composition. That is not advice to substitute it: supply
      only what the prescription and the law allow.
    </li>
    <li>Stockists keep their own lists. Call to confirm stock.</li>
    <li>Do not copy the directory or use its numbers for marketing.</li>
  </ul>
</section>
<section class="card">
  <h2>Posts and comments</h2>
  <ul>
    <li>Posts are trade information only. You are responsible for what you write.</li>
    <li>
      Medical advice, patients' details, offers of illegal, spurious or expired medicines, abuse
      and spam are not allowed.
    </li>
    <li>
      You can report a post or comment and block a firm. A post that three firms report is hidden
      until we review it. We remove whatever breaks these terms.
    </li>
  </ul>
</section>
{% endblock %}
