{% extends "booking/layout.html" %}
{% from "pages/components.html" import render_action_bar %}
{% set organisation = catalogue.organisation %}
{% set back_url = catalogue.path %}
{% import "booking/visitor_fields.html" as fields with context %}

{% macro render_date_field(name, label) %}
{{ fields.render_field(name, label, type="date", min=first_date.isoformat(), required="") }}
{% endmacro %}

{# Each animal's section contains the control that opens the next one. #}
{% macro render_other_animals(suffixes) %}
<details {{ "open" if suffixes | select("in", filled_suffixes) | list }}>
  <summary class="add-summary">Another animal</summary>
  <div class="stack">
    {{ fields.render_animal_fields("animalName" ~ suffixes[0], "breed" ~ suffixes[0], "species" ~ suffixes[0], is_required=false) }}
    {{ render_other_animals(suffixes[1:]) if suffixes[1:] }}
  </div>
</details>
{% endmacro %}

{% block content %}
<h1 class="page-title">Ask for {{ kind }}</h1>
<form id="stay" class="stack" method="post" action="{{ catalogue.path }}/stay?kind={{ kind }}">
  {{ fields.render_form_start() }}
  {% if catalogue.stay_locations | length == 1 and "locationId" not in field_errors %}
  <input type="hidden" name="locationId" value="{{ catalogue.stay_locations[0].id }}">
  {% else %}
  <fieldset>
    <legend class="field-label">Location</legend>
    <div class="choice-grid">
      {% for location in catalogue.stay_locations %}
      <label class="choice">
        <input type="radio" name="locationId" value="{{ location.id }}" required {{ "checked" if values.get("locationId") == location.id | string }}>
        <span class="option">{{ location.name }}</span>
      </label>
      {% endfor %}
    </div>
    {% if "locationId" in field_errors %}
    <p class="field-error">{{ field_errors.locationId }}</p>
    {% endif %}
  </fieldset>
  {% endif %}
  {% if kind == "daycare" %}
  {{ render_date_field("arrivalDate", "Day") }}
  {% else %}
  <div class="field-pair">
    {{ render_date_field("arrivalDate", "Arrives") }}
    {{ render_date_field("departureDate", "Leaves") }}
  </div>
  {% endif %}

  {{ fields.render_contact_fields() }}
  {{ fields.render_field("phone", "Phone", type="tel", autocomplete="tel", required="") }}

  <h2 class="section-title">Who is coming</h2>
  {{ fields.render_animal_fields("animalName", "breed", "species") }}
  {{ render_other_animals(animal_suffixes[1:]) }}
  {{ fields.render_form_end() }}
</form>
{% endblock %}

{% block action_bar %}
{% call render_action_bar() %}
<button class="button grow" form="stay">Send request</button>
{% endcall %}
{% endblock %}
