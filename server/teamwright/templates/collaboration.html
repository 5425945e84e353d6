{% extends "base.html" %}
{% block title %}A collaboration was shared with you{% endblock %}
{% block head %}
<meta property="og:description" content="Open it in Teamwright to see its roles and apply.">
{% endblock %}
{% block content %}
<section class="card">
  <h1>A collaboration was shared with you</h1>
  <p class="muted">Open it in Teamwright to see its roles and apply.</p>
</section>
<a class="button" href="teamwright://collaborations/{{ collaboration_id }}">Open in Teamwright</a>
<p class="caption">
  You need the Teamwright app on this phone. If it asks you to sign in, the collaboration opens
  right after.
</p>
{% endblock %}
