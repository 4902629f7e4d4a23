{% extends "base.html" %}
{% block title %}Privacy policy{% endblock %}
{% block content %}
<p class="supporting">
  {{ support.operating_entity }} uses your details only to run Dawakosh. We do not sell them and we
  show no advertisements.
</p>
<section class="card">
  <h2>What we store</h2>
  <ul>
    <li>Your mobile number and name, to sign you in.</li>
    <li>Your firm's name, type, address and business phone, for the directory.</li>
    <li>Your drug licence numbers and GSTIN, to verify your firm.</li>
    <li>Your stock list, and the item names that you matched to medicines in an import.</li>
    <li>Your posts, comments, reports, blocked firms, notifications and notification settings.</li>
    <li>A token and the platform of each phone that you are signed in on.</li>
    <li>A scrambled form of your number and network address, for about a day, to stop misuse of sign-in codes.</li>
    <li>The contact detail of a deletion request, until the request is closed.</li>
  </ul>
</section>
<section class="card">
  <h2>Who sees it</h2>
  <p>
    Other members see your firm's name, type, address, business phone and verified badge. The
    business phone is your sign-in number unless you enter another. Members in your city see your
    posts and comments. If you are a verified wholesaler or distributor, members see which medicines
    you list.
  </p>
  <p>
    Other members never see your own name, licence numbers or GSTIN. Our staff see them to verify
    your firm. Our SMS carrier receives your number to deliver sign-in codes.
  </p>
</section>
<section class="card">
  <h2>Camera, files and calls</h2>
  <ul>
    <li>
      Scanning reads text on your phone. No picture is saved or uploaded; only the text that you
      choose is sent, as a search.
    </li>
    <li>
      Scanning uses Google's ML Kit, which sends Google usage and diagnostic figures, such as your
      phone's model. It sends no pictures.
    </li>
    <li>A stock file is read and then discarded. We keep neither the file nor its prices or quantities.</li>
    <li>Calls open in your phone's dialer. We never record them.</li>
    <li>We keep no history of your searches on our server.</li>
  </ul>
</section>
<section class="card">
  <h2>On your phone</h2>
  <p>
    The app saves recent searches, medicines, feed pages and drafts so that they work offline.
    Signing out removes them. Everything sent between the app and our server is encrypted.
  </p>
</section>
<section class="card">
  <h2>Correcting and deleting</h2>
  <p>
    Edit your details in Profile. We keep them until you delete your account, from Profile or on
    the <a href="delete-account">deletion page</a>. Deleting in the app removes everything at once;
    a request from the page is completed within 30 days. Backup copies expire within 30 days of the
    deletion.
  </p>
</section>
{% endblock %}
