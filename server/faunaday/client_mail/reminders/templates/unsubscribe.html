{% extends "pages/layout.html" %}
{% from "pages/components.html" import render_empty_state %}
{% set business_name = letterhead.organisation_name %}

{% block title %}Reminders from {{ business_name }}{% endblock %}

{% block content %}
{% if is_subscribed %}
<form id="unsubscribe" method="post" hidden></form>
{% call render_empty_state("dog", "Stop reminder emails?", business_name ~ " will no longer remind you of appointments, stays and vaccinations. Your bookings stay as they are.") %}
<button class="button" form="unsubscribe">Unsubscribe</button>
{% endcall %}
{% else %}
{{ render_empty_state("cat", "You’re unsubscribed", "You’ll get no more reminders from " ~ business_name ~ ". Ask them if you want to turn reminders back on.") }}
{% endif %}
{% endblock %}
