{% extends "booking/layout.html" %}
{% from "pages/components.html" import render_action_bar, render_notice %}
{% from "booking/components.html" import render_summary_card %}
{% set organisation = summary.organisation %}
{% set location_name = summary.location_name %}
{% set back_url = status_path %}

{% block title %}Cancel your booking with {{ organisation.name }}{% endblock %}

{% block content %}
<div class="page-title">
  <h1>Cancel this {{ "request" if summary.state == "pending" else "booking" }}?</h1>
  <p class="muted">We’ll tell {{ organisation.name }}, and the time becomes free for others.</p>
</div>
{{ render_summary_card(summary) }}
{% if summary.request.group_id %}
{{ render_notice("This is for " ~ summary.request.animal_name ~ " only", "The next page links to each of your other animals, if you need to cancel for them too.") }}
{% endif %}
{% endblock %}

{% block action_bar %}
<form id="cancellation" method="post"></form>
{% call render_action_bar() %}
<a class="button grow tone-neutral" href="{{ status_path }}">Keep it</a>
<button class="button grow tone-danger" form="cancellation">Yes, cancel it</button>
{% endcall %}
{% endblock %}
