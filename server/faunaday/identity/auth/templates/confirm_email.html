{% extends "pages/layout.html" %}
{% from "pages/components.html" import render_empty_state %}

{% block title %}Confirm your email address{% endblock %}

{% block content %}
{% if user.is_email_confirmed %}
{{ render_empty_state("cat", "Your address is confirmed", "Faunaday can now email your clients. You can close this page and go back to the app.") }}
{% else %}
<form id="confirm" method="post" hidden></form>
{% call render_empty_state("dog", "Is this your account?", "Confirm only if you created the Faunaday account for " ~ user.email ~ ".") %}
<button class="button" form="confirm">Confirm my address</button>
{% endcall %}
{% endif %}
{% endblock %}
