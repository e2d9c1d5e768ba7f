{% extends "booking/layout.html" %}
{% from "pages/components.html" import render_action_bar, render_artwork, render_icon %}
{% from "booking/components.html" import format_date_range, render_summary_card %}
{% set organisation = summary.organisation %}
{% set location_name = summary.location_name %}
{% set answer_text = "We’ll email their answer to " ~ summary.request.email ~ ", and show it on this page." if is_answer_mailed else "Keep this page’s link: their answer will show here." %}
{% set title, message = {
  "pending": ("Request sent", "It isn’t booked until " ~ organisation.name ~ " confirms. " ~ answer_text),
  "confirmed": ("You’re booked in", organisation.name ~ " is expecting you."),
  "past": ("The arrival time has passed" if summary.stay else "This appointment has passed", "Thank you for booking with " ~ organisation.name ~ "."),
  "declined": ("This time wasn’t possible", organisation.name ~ " has declined your request. Nothing has been booked."),
  "expired": ("This request has expired", organisation.name ~ " wasn’t able to answer in time. Nothing has been booked."),
  "cancelled": ("Booking cancelled", "You’re welcome to book another time."),
}[summary.state] %}
{% set icon_name, tone = {
  "pending": ("clock", "accent"),
  "confirmed": ("check", "success"),
  "past": ("check", "neutral"),
}.get(summary.state, ("x", "neutral")) %}

{% block title %}{{ title }} · {{ organisation.name }}{% endblock %}

{% block content %}
<section class="empty-state">
  <span class="icon-badge status-icon tone-{{ tone }}">{{ render_icon(icon_name) }}</span>
  <h1>{{ title }}</h1>
  <p class="muted">{{ message }}</p>
</section>
{{ render_summary_card(summary) }}
{% if companions_by_path %}
<h2 class="section-title">Your other animal{{ "s" if companions_by_path | length > 1 }}</h2>
<div class="card">
  {% for companion_path, companion in companions_by_path.items() %}
  <a class="list-item" href="{{ companion_path }}">
    {{ render_artwork(companion.request.species) }}
    <span class="grow">
      <span class="title">{{ companion.request.animal_name }}</span>
      <span class="secondary">
        {{ format_date_range(companion.start, companion.end, companion.formats) }}
        {{- ", " ~ companion.formats.format_time(companion.start) if not companion.request.stay_kind }}
      </span>
    </span>
    <span class="badge tone-neutral">{{ "Requested" if companion.state == "pending" else companion.state | capitalize }}</span>
    {{ render_icon("chevron-right") }}
  </a>
  {% endfor %}
</div>
{% endif %}
{% endblock %}

{% block action_bar %}
{% call render_action_bar() %}
{% if summary.state == "confirmed" %}
<a class="button grow tone-danger" href="{{ status_path }}/cancel">Cancel booking</a>
<a class="button grow" href="{{ status_path }}/appointment.ics">Add to calendar</a>
{% elif summary.state == "pending" %}
<a class="button grow tone-danger" href="{{ status_path }}/cancel">Cancel request</a>
<a class="button grow tone-neutral" href="{{ booking_path }}">Book another</a>
{% else %}
<a class="button grow" href="{{ booking_path }}">{{ render_icon("calendar-plus") }}Book another time</a>
{% endif %}
{% endcall %}
{% endblock %}
