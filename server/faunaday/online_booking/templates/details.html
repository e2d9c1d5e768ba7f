{% extends "booking/layout.html" %}
{% from "pages/components.html" import render_action_bar, render_notice %}
{% from "booking/components.html" import format_time_range, format_treatments, render_icon_badge, render_summary_item %}
{% set organisation = selection.catalogue.organisation %}
{% set location = selection.location %}
{% set location_name = selection.catalogue.get_location_name(location) %}
{% set offered_species = organisation.booking_species %}
{% set timezone = location.timezone %}
{% set formats = build_formats(organisation, timezone) %}
{% set local_date = start | to_local_date(timezone) %}
{% set back_url = selection.build_url("/times", date=local_date.isoformat()) %}
{% set step_number = 3 %}
{% import "booking/visitor_fields.html" as fields with context %}

{% block content %}
<h1 class="page-title">Your details</h1>
<form id="details" class="stack" method="post" action="{{ selection.build_url('/details', start=start.isoformat()) }}">
  {{ fields.render_form_start() }}

  {% if is_sent %}
  {{ render_notice("You’ve already sent a request for this time", "There’s no need to send it again. Use this form only for another booking.") }}
  {% endif %}
  {% if is_start_free %}
  <input type="hidden" name="start" value="{{ start.isoformat() }}">
  <div class="card">
    {{ render_summary_item(
      render_icon_badge("calendar"),
      formats.format_short_date(local_date) ~ ", " ~ format_time_range(start, start + selection.duration, formats),
      format_treatments(selection) ~ (" with " ~ selection.member.name if selection.member else ""),
      back_url,
    ) }}
  </div>
  {% elif nearest_starts %}
  {% if not is_sent %}
  {{ render_notice("That time is no longer free", "Choose one of the nearest times, then send your request.") }}
  {% endif %}
  <fieldset>
    <legend class="field-label">Nearest free times</legend>
    <div class="choice-grid">
      {% for nearest_start in nearest_starts %}
      <label class="choice">
        <input type="radio" name="start" value="{{ nearest_start.isoformat() }}" required>
        <span class="option">
          <span>{{ formats.format_short_date(nearest_start | to_local_date(timezone)) }}</span>
          <span>{{ formats.format_time(nearest_start) }}</span>
        </span>
      </label>
      {% endfor %}
    </div>
  </fieldset>
  {% else %}
  <input type="hidden" name="start" value="{{ start.isoformat() }}">
  {{ render_notice("That time is no longer free", "Nothing else is free around it. Go back to choose another day, or contact " ~ organisation.name ~ " directly.") }}
  {% endif %}

  {{ fields.render_contact_fields() }}
  {{ fields.render_field("phone", "Phone (optional)", type="tel", autocomplete="tel") }}
  {% if selection.catalogue.offers_home_visits %}
  {{ fields.render_field("address", "Address, for a home visit", autocomplete="street-address") }}
  {% endif %}

  {% if selection.second_treatment_types %}
  <h2 class="section-title">First animal: {{ selection.treatment_types | join(", ", "name") }}</h2>
  {{ fields.render_animal_fields("animalName", "breed", "species") }}
  <h2 class="section-title">Second animal: {{ selection.second_treatment_types | join(", ", "name") }}</h2>
  {{ fields.render_animal_fields("secondAnimalName", "secondBreed", "secondSpecies") }}
  {% else %}
  <h2 class="section-title">About your {{ offered_species[0] if offered_species | length == 1 and offered_species[0] != "other" else "animal" }}</h2>
  {{ fields.render_animal_fields("animalName", "breed", "species") }}
  {% endif %}
  {{ fields.render_form_end() }}
</form>
{% endblock %}

{% block action_bar %}
{% call render_action_bar() %}
<button class="button grow" form="details">{{ "Send another request" if is_sent else "Send request" }}</button>
{% endcall %}
{% endblock %}
