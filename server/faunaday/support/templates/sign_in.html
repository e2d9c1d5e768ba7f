{% extends "pages/layout.html" %}
{% from "pages/components.html" import render_empty_state, render_notice, render_text_field %}

{% block title %}Sign in · Support inbox{% endblock %}

{% block content %}
{{ render_empty_state("dog", "Support inbox", "Sign in with your support agent account.") }}
{% if error_code == "rate_limited" %}
{{ render_notice("Too many attempts", "Wait a few minutes and try again.", "danger") }}
{% elif error_code == "permission_denied" %}
{{ render_notice("This account isn’t a support agent", "Ask whoever runs this server to make it one.", "danger") }}
{% elif error_code %}
{{ render_notice("That email and password don’t match", "Check them and try again.", "danger") }}
{% endif %}
<form class="card padded stack" method="post">
  {{ render_text_field("email", "Email", email, type="email", autocomplete="username", required="") }}
  {{ render_text_field("password", "Password", type="password", autocomplete="current-password", required="") }}
  <button class="button">Sign in</button>
</form>
{% endblock %}
