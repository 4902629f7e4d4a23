<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Dawakosh</title>
    <link rel="icon" href="static/logo.svg">
    <link rel="stylesheet" href="static/pages.css">
    <link rel="stylesheet" href="static/forms.css">
  </head>
  <body>
    <header>
      <div class="brand"><img src="static/logo.svg" alt="" width="32" height="32">Dawakosh</div>
    </header>
    <main>
      <h1>{{ self.title() }}</h1>
      {% if refusal %}<p class="banner" role="alert">{{ refusal }}</p>{% endif %}
      {% block content %}{% endblock %}
    </main>
    <footer>
      <p>
        Dawakosh is run by {{ support.operating_entity }}. For help or a complaint, write to
        <a href="mailto:{{ support.email }}">{{ support.email }}</a> or call
        <a class="phone" href="tel:{{ support.phone }}">{{ support.phone | format_phone_number }}</a>.
      </p>
      <nav>
        <a href="terms">Terms of use</a>
        <a href="privacy">Privacy policy</a>
        <a href="delete-account">Delete account</a>
      </nav>
    </footer>
  </body>
</html>
