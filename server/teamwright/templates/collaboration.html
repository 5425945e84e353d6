{% extends "base.html" %}
{% set root_path = "../.." %}
{% block title %}A collaboration was shared with you{% endblock %}
{% block head %}
<meta property="og:description" content="Open it in Teamwright to see its roles and apply.">
{% endblock %}
{% block content %}
<section class="notice">
  <svg viewBox="0 0 24 24" aria-hidden="true">
    <circle cx="9" cy="8" r="3.5"/>
    <path d="M2.5 20a6.5 6 0 0 1 13 0M16 4.700a3.5 3.5 0 0 1 0 6.6M18.5 14.8c2 1 3 2.9 3 5.2"/>
  </svg>
  <h1>A collaboration was shared with you</h1>
  <p class="muted">Open it in Teamwright to see its roles and apply.</p>
</section>
<a class="button" href="teamwright://collaborations/{{ collaboration_id }}">Open in Teamwright</a>
<p class="caption footnote">
  You need the Teamwright app on this phone. If it asks you to sign in, the collaboration opens
  right after.
</p>
{% endblock %}
