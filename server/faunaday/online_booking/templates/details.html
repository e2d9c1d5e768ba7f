{% extends "booking/layout.html" %}
{% from "pages/components.html" import render_action_bar, render_notice, render_text_field %}
{% from "booking/components.html" import format_time_range, format_treatments, render_icon_badge, render_summary_item %}
{% set organisation = selection.catalogue.organisation %}
{% set location = selection.location %}
{% set location_name = selection.catalogue.get_location_name(location) %}
{% set offered_species = organisation.booking_species %}
{% set timezone = location.timezone %}
{% set local_date = start | to_local_date(timezone) %}
{% set back_url = selection.build_url("/times", date=local_date.isoformat()) %}
{% set step_number = 3 %}

{% macro render_field(name, label) %}
{{ render_text_field(name, label, values.get(name, ""), field_errors.get(name), **kwargs) }}
{% endmacro %}

{% macro render_animal_fields(name_field, breed_field, species_field) %}
<div class="field-pair">
  {{ render_field(name_field, "Animal’s name", autocomplete="off", autocapitalize="words", required="") }}
  {{ render_field(breed_field, "Breed (optional)", autocomplete="off", autocapitalize="words") }}
</div>
{% if offered_species | length == 1 and species_field not in field_errors %}
<input type="hidden" name="{{ species_field }}" value="{{ offered_species[0] }}">
{% else %}
<fieldset>
  <legend class="field-label">Kind of animal</legend>
  <div class="choice-grid">
    {% for species in offered_species %}
    <label class="choice">
      <input type="radio" name="{{ species_field }}" value="{{ species }}" required {{ "checked" if values.get(species_field) == species }}>
      <span class="option"><img src="{{ build_static_url('species/' ~ species ~ '.svg') }}" alt="">{{ species | capitalize }}</span>
    </label>
    {% endfor %}
  </div>
  {% if species_field in field_errors %}
  <p class="field-error">{{ field_errors[species_field] }}</p>
  {% endif %}
</fieldset>
{% endif %}
{% endmacro %}

{% block content %}
<h1 class="page-title">Your details</h1>
<form id="details" class="stack" method="post" action="{{ selection.build_url('/details', start=start.isoformat()) }}">
  <input type="hidden" name="formKey" value="{{ form_key }}">
  {% if is_rate_limited %}
  {{ render_notice("Too many requests for now", "Wait for an answer to the ones you’ve sent, or contact " ~ organisation.name ~ " directly.", "danger") }}
  {% endif %}

  {% if is_start_free %}
  <input type="hidden" name="start" value="{{ start.isoformat() }}">
  <div class="card">
    {{ render_summary_item(
      render_icon_badge("calendar"),
      local_date | format_short_date(timezone) ~ ", " ~ format_time_range(start, start + selection.duration, timezone),
      format_treatments(selection) ~ (" with " ~ selection.member.name if selection.member else ""),
      back_url,
    ) }}
  </div>
  {% elif nearest_starts %}
  {{ render_notice("That time is no longer free", "Choose one of the nearest times, then send your request.") }}
  <fieldset>
    <legend class="field-label">Nearest free times</legend>
    <div class="choice-grid">
      {% for nearest_start in nearest_starts %}
      <label class="choice">
        <input type="radio" name="start" value="{{ nearest_start.isoformat() }}" required>
        <span class="option">
          <span>{{ nearest_start | to_local_date(timezone) | format_short_date(timezone) }}</span>
          <span>{{ nearest_start | format_time(timezone) }}</span>
        </span>
      </label>
      {% endfor %}
    </div>
  </fieldset>
  {% else %}
  <input type="hidden" name="start" value="{{ start.isoformat() }}">
  {{ render_notice("That time is no longer free", "Nothing else is free around it. Go back to choose another day, or contact " ~ organisation.name ~ " directly.") }}
  {% endif %}

  <h2 class="section-title">About you</h2>
  <div class="field-pair">
    {{ render_field("firstName", "First name", autocomplete="given-name", autocapitalize="words", required="") }}
    {{ render_field("lastName", "Last name", autocomplete="family-name", autocapitalize="words") }}
  </div>
  {{ render_field("email", "Email", type="email", autocomplete="email", required="") }}
  {{ render_field("phone", "Phone (optional)", type="tel", autocomplete="tel") }}
  {% if selection.catalogue.offers_home_visits %}
  {{ render_field("address", "Address, for a home visit", autocomplete="street-address") }}
  {% endif %}

  {% if selection.second_treatment_types %}
  <h2 class="section-title">First animal: {{ selection.treatment_types | join(", ", "name") }}</h2>
  {{ render_animal_fields("animalName", "breed", "species") }}
  <h2 class="section-title">Second animal: {{ selection.second_treatment_types | join(", ", "name") }}</h2>
  {{ render_animal_fields("secondAnimalName", "secondBreed", "secondSpecies") }}
  {% else %}
  <h2 class="section-title">About your {{ offered_species[0] if offered_species | length == 1 and offered_species[0] != "other" else "animal" }}</h2>
  {{ render_animal_fields("animalName", "breed", "species") }}
  {% endif %}
  <div class="field">
    <label for="notes">Anything we should know? (optional)</label>
    <textarea class="text-input" id="notes" name="notes" rows="3" maxlength="{{ notes_max_length }}">{{ values.get("notes", "") }}</textarea>
    {% if "notes" in field_errors %}
    <p class="field-error">{{ field_errors.notes }}</p>
    {% endif %}
  </div>
  <p class="secondary">Your details go to {{ organisation.name }}, who will confirm your booking. You don’t need an account.</p>
</form>
{% endblock %}

{% block action_bar %}
{% call render_action_bar() %}
<button class="button grow" form="details">Send request</button>
{% endcall %}
{% endblock %}
