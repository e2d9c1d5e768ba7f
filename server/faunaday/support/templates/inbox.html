{% extends "pages/layout.html" %}
{% from "pages/components.html" import render_artwork, render_empty_state %}

{% block title %}Support inbox{% endblock %}

{% block head %}
<link rel="stylesheet" href="{{ build_static_url('support.css') }}">
<script type="module" src="{{ build_static_url('inbox.js') }}"></script>
{% endblock %}

{% block header %}
{{ render_artwork("other") }}
<div class="grow">
  <h1 class="header-title">Support inbox</h1>
  <p class="secondary truncated">{{ agent.user.email }}</p>
</div>
<form method="post" action="/support/inbox/sign-out">
  <button class="text-button">Sign out</button>
</form>
{% endblock %}

{% block content %}
{% if page.entries %}
<div class="card">
  {% for entry in page.entries %}
  {% set message = entry.last_message %}
  <a class="list-item" href="/support/inbox/{{ message.conversation_id }}">
    <span class="icon-badge avatar" aria-hidden="true">{{ entry.user.display_name[:1] | upper }}</span>
    <span class="grow inbox-entry">
      <span class="row">
        <span class="title truncated grow">{{ entry.user.display_name }}</span>
        <span class="secondary">{{ entry.age_text }}</span>
      </span>
      <span class="row">
        <span class="secondary truncated grow">{{ message.author_name ~ ": " if message.author_role == "agent" }}{{ message.text | truncate(140, true) }}</span>
        {% if entry.is_unread %}
        <span class="badge tone-accent">Unread</span>
        {% elif message.author_role == "user" %}
        <span class="badge tone-warning">Needs an answer</span>
        {% endif %}
      </span>
    </span>
  </a>
  {% endfor %}
</div>
{% else %}
{{ render_empty_state("cat", "No messages", "When someone writes from Settings in the app, it appears here.") }}
{% endif %}
<div class="row">
  {% if page.number > 1 %}
  <a class="button grow tone-neutral" href="?page={{ page.number - 1 }}">Newer</a>
  {% endif %}
  {% if page.has_next_page %}
  <a class="button grow tone-neutral" href="?page={{ page.number + 1 }}">Older</a>
  {% endif %}
</div>
{% endblock %}
