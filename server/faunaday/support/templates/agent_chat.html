{% extends "support/chat.html" %}
{% from "pages/components.html" import render_back_link %}

{% block title %}{{ user.display_name }} · Support inbox{% endblock %}

{% block header %}
{{ render_back_link("/support/inbox") }}
<div class="grow">
  <h1 class="header-title truncated">{{ user.display_name }}</h1>
  <p class="secondary truncated">{{ user.email }}</p>
</div>
{% endblock %}
