{% extends "pages/layout.html" %}
{% from "pages/components.html" import render_empty_state %}

{% set broken_link = ("rabbit", "We can’t find that page", "The link may be incomplete or out of date. Check it, or ask the business for a new one.") %}
{% set species, title, message = {
  "not_found": broken_link,
  "invalid_input": broken_link,
  "online_booking_closed": ("cat", "Online booking is closed", "This business isn’t taking bookings here at the moment. Please contact them directly."),
  "invalid_token": ("bird", "Open Support from the app", "This link has expired. In Faunaday, go to Settings and choose Support. Your messages are still there."),
}.get(code, ("dog", "That didn’t work", "Go back and try again in a moment.")) %}

{% block title %}{{ title }}{% endblock %}

{% block content %}
{{ render_empty_state(species, title, message) }}
{% endblock %}
