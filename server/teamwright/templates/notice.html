{% extends "base.html" %}
{% set root_path = root_path | default("..") %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
<section class="notice">
  <svg viewBox="0 0 24 24" aria-hidden="true">
    <circle cx="12" cy="8" r="4"/>
    <path d="M4 21a8 6 0 0 1 16 0"/>
  </svg>
  <h1>{{ title }}</h1>
  <p class="muted">{{ message }}</p>
</section>
<a class="button" href="teamwright://">Open Teamwright</a>
{% endblock %}
