{# Each page sets `root_path`, its relative path to the API's root, so a path prefix works. #}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex, nofollow">
  <title>{% block title %}{% endblock %} · Teamwright</title>
  <meta property="og:site_name" content="Teamwright">
  <meta property="og:title" content="{{ self.title() }}">
  {% block head %}{% endblock %}
  <link rel="icon" href="{{ root_path }}/static/logo.svg">
  <link rel="stylesheet" href="{{ root_path }}/static/page.css">
</head>
<body>
  <header class="brand">
    <img src="{{ root_path }}/static/logo.svg" width="28" height="28" alt="">
    Teamwright
  </header>
  <main>{% block content %}{% endblock %}</main>
</body>
</html>
