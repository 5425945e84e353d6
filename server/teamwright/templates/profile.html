{% extends "base.html" %}
{% set root_path = ".." %}
{% block title %}{{ member.display_name }}{% endblock %}
{% block head %}
<meta property="og:description" content="Trust Score {{ trust.trust_score }} on Teamwright">
{% endblock %}
{% block content %}
<section class="identity">
  {% if member.avatar_url %}
  <img class="avatar" src="{{ root_path }}{{ member.avatar_url }}" alt="">
  {% else %}
  {% set names = member.display_name.upper().split() %}
  <div class="avatar" aria-hidden="true">{{ names[0][0] }}{{ names[-1][0] if names[1:] }}</div>
  {% endif %}
  <div class="name">
    <h1>{{ member.display_name }}</h1>
    <p class="caption">{{ [member.headline, member.city] | select | join(" · ") }}</p>
  </div>
</section>

{% set first_day = trust.history[0] %}
<section class="card">
  <h2 class="caption">Trust Score</h2>
  <p class="muted"><span class="score">{{ trust.trust_score }}</span> / {{ "{:,}".format(trust.max_score) }}</p>
  <svg class="graph" viewBox="0 0 {{ trust.history | length - 1 }} 100" preserveAspectRatio="none" role="img"
       aria-label="From {{ first_day.score }} to {{ trust.trust_score }} in {{ trust.history | length }} days">
    <polygon points="0,100 {{ graph_points }} {{ trust.history | length - 1 }},100"/>
    <polyline points="{{ graph_points }}"/>
  </svg>
  <p class="axis caption">
    <span>{{ first_day.score }} on {{ first_day.date.strftime("%b") }} {{ first_day.date.day }}</span>
    <span>Today</span>
  </p>
</section>

<dl class="card figures">
  {% for label, count in [
    ("Completed", trust.completed_count),
    ("Teammate" if trust.teammate_count == 1 else "Teammates", trust.teammate_count),
    ("Answer" if trust.accepted_answer_count == 1 else "Answers", trust.accepted_answer_count),
    ("Endorsed", trust.endorsement_count),
  ] if count is not none %}
  <div><dt class="caption">{{ label }}</dt><dd>{{ count }}</dd></div>
  {% endfor %}
</dl>

{% if member.skills %}
{% set endorsed_skills = trust.endorsed_skills or [] %}
{% set endorsed_names = endorsed_skills | map(attribute="skill") | list %}
<h2>Skills</h2>
<ul class="tags">
  {% for endorsed in endorsed_skills %}
  <li class="endorsed">{{ endorsed.skill }} · {{ endorsed.count }}</li>
  {% endfor %}
  {% for skill in member.skills if skill not in endorsed_names %}
  <li>{{ skill }}</li>
  {% endfor %}
</ul>
{% endif %}

{% if member.bio %}
<h2>About</h2>
<p class="bio">{{ member.bio }}</p>
{% endif %}

{% if collaborations %}
<h2>Completed collaborations</h2>
{% for collaboration in collaborations %}
<article class="card">
  <h3>{{ collaboration.title }}</h3>
  <p class="caption">
    {{ collaboration.role_name or "Owner" }} ·
    {{ [collaboration.started_at.strftime("%b %Y"), collaboration.ended_at.strftime("%b %Y")] | unique | join(" – ") }}
  </p>
</article>
{% endfor %}
{% endif %}

<a class="button" href="teamwright://members/{{ member.id }}">Open in Teamwright</a>
<p class="caption footnote">
  A Trust Score is earned by completing collaborations, finishing tasks, giving useful answers and
  being endorsed by teammates. This page shows only what the member has made public.
</p>
{% endblock %}
