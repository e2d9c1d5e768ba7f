{% extends "support/chat.html" %}
{% from "pages/components.html" import render_artwork, render_empty_state %}

{% block title %}Faunaday support{% endblock %}

{% block header %}
{{ render_artwork("other") }}
<div class="grow">
  <h1 class="header-title">Faunaday support</h1>
  <p class="secondary truncated">Signed in as {{ participant.user.email }}</p>
</div>
{% endblock %}

{% block introduction %}
{{ render_empty_state("dog", "How can we help?", "A person answers every message. Once yours is sent, you can close this page: we’ll email you when there’s a reply.") }}
{% endblock %}
