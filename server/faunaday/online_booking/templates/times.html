{% extends "booking/layout.html" %}
{% from "pages/components.html" import render_artwork, render_icon %}
{% from "booking/components.html" import format_treatments %}
{% set organisation = selection.catalogue.organisation %}
{% set location = selection.location %}
{% set location_name = selection.catalogue.get_location_name(location) %}
{% set timezone = location.timezone %}
{% set formats = build_formats(organisation, timezone) %}
{% set back_url = selection.build_url() %}
{% set step_number = 2 %}

{% macro render_month_link(month, label, icon_name) %}
{% if month %}
<a class="icon-button" href="{{ selection.build_url('/times', month=month.isoformat()) }}" aria-label="{{ label }}" rel="nofollow">{{ render_icon(icon_name) }}</a>
{% else %}
<span class="icon-button"></span>
{% endif %}
{% endmacro %}

{% macro render_time_group(label, hours) %}
{% for start in view.free_starts if (start | to_local_datetime(timezone)).hour in hours %}
{% if loop.first %}
<h3 class="field-label">{{ label }}</h3>
{% endif %}
<a class="option" href="{{ selection.build_url('/details', start=start.isoformat()) }}" rel="nofollow">{{ formats.format_time(start) }}</a>
{% endfor %}
{% endmacro %}

{% macro render_staff_link(label, member) %}
<a class="option" rel="nofollow"
  href="{{ selection.build_url('/times', staffId=member.membership_id if member else none, date=view.selected_date.isoformat()) }}"
  {%- if member == selection.member %} aria-current="true"{% endif %}>{{ label }}</a>
{% endmacro %}

{% macro build_date_url(date) -%}
{{ selection.build_url("/times", date=date.isoformat()) }}#calendar
{%- endmacro %}

{% block body_class %}booking is-wide{% endblock %}

{% block content %}
<div class="page-title">
  <h1>Choose a day and time</h1>
  <p class="muted">{{ format_treatments(selection) }} · {{ selection.total_minutes | format_duration }}</p>
</div>

{% if selection.catalogue.staff | length > 1 %}
<nav class="chip-row" aria-label="Who with">
  {{ render_staff_link("Anyone", none) }}
  {% for member in selection.catalogue.staff %}
  {{ render_staff_link(member.name, member) }}
  {% endfor %}
</nav>
{% endif %}

<nav id="calendar" class="card calendar" aria-label="Days">
  <div class="row">
    {{ render_month_link(view.previous_month, "Previous month", "chevron-left") }}
    <h2 class="grow">{{ view.selected_date.strftime("%B %Y") }}</h2>
    {{ render_month_link(view.next_month, "Next month", "chevron-right") }}
  </div>
  <div class="calendar-grid">
    {% for date in view.grid_dates[:7] %}
    <span class="secondary" aria-hidden="true">{{ date.strftime("%a") }}</span>
    {% endfor %}
    {% for date in view.grid_dates %}
    {% if date in view.bookable_dates %}
    <a class="calendar-day {{ 'is-free' if date in view.free_dates }}" href="{{ build_date_url(date) }}" rel="nofollow"
      aria-label="{{ formats.format_full_date(date) }}{{ ', no free times' if date not in view.free_dates }}"
      {%- if date == view.selected_date %} aria-current="date"{% endif %}>{{ date.day }}</a>
    {% else %}
    <span class="calendar-day" aria-hidden="true">{{ date.day if date.month == view.selected_date.month }}</span>
    {% endif %}
    {% endfor %}
  </div>
</nav>

<div class="stack">
  <h2 class="section-title">{{ formats.format_full_date(view.selected_date) }}</h2>
  {% if view.free_starts %}
  <nav class="option-grid" aria-label="Free times">
    {{ render_time_group("Morning", range(12)) }}
    {{ render_time_group("Afternoon", range(12, 18)) }}
    {{ render_time_group("Evening", range(18, 24)) }}
  </nav>
  {% else %}
  <div class="card padded stack">
    <div class="row">
      {{ render_artwork("cat") }}
      <div class="grow">
        <p class="title">No free times on this day</p>
        <p class="secondary">
          {{ "The highlighted days still have room." if view.free_dates else "Try another month or fewer treatments, or contact us directly." }}
        </p>
      </div>
    </div>
    {% if view.next_free_date %}
    <a class="button" href="{{ build_date_url(view.next_free_date) }}">Next free day: {{ formats.format_short_date(view.next_free_date) }}</a>
    {% endif %}
  </div>
  {% endif %}
</div>
{% endblock %}
