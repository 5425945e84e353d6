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
  <style>{% include "page.css" %}</style>
</head>
<body>
  <header class="brand">
    <svg width="28" height="28" viewBox="0 0 64 64" aria-hidden="true">
      <rect width="64" height="64" rx="16" fill="#1f5ae0"/>
      <rect x="13" y="15" width="24" height="11" rx="5.5" fill="#fff"/>
      <circle cx="45.5" cy="20.5" r="5.5" fill="#6ee7b7"/>
      <rect x="26.5" y="29" width="11" height="22" rx="5.5" fill="#fff"/>
    </svg>
    Teamwright
  </header>
  <main>{% block content %}{% endblock %}</main>
</body>
</html>
