{% extends "booking/layout.html" %}
{% from "pages/components.html" import render_action_bar, render_artwork, render_icon, render_notice %}
{% from "booking/components.html" import render_icon_badge, render_stay_links, render_summary_item %}
{% set organisation = catalogue.organisation %}
{% set location_name = catalogue.get_location_name(location) %}
{% set member = catalogue.find_member(parameters.staff_id) %}
{% set back_url = catalogue.path if catalogue.locations | length > 1 else none %}
{% set offers_stays = catalogue.stay_kinds and catalogue.locations | length == 1 %}
{% set step_number = 1 %}

{% macro render_treatment_list(field_name, selected_ids) %}
{% for treatment_type in catalogue.treatment_types %}
<label class="list-item">
  <svg class="color-dot" viewBox="0 0 2 2" aria-hidden="true"><circle cx="1" cy="1" r="1" fill="{{ treatment_type.color_hex }}"/></svg>
  <span class="grow">
    <span class="title">{{ treatment_type.name }}</span>
    <span class="secondary">{{ treatment_type.default_minutes | format_duration }}{{ catalogue.describe_price(treatment_type.price_minor) }}</span>
  </span>
  <span class="choice">
    <input type="checkbox" name="{{ field_name }}" value="{{ treatment_type.id }}" {{ "checked" if treatment_type.id in selected_ids }}>
    <span class="checkbox">{{ render_icon("check") }}</span>
  </span>
</label>
{% endfor %}
{% endmacro %}

{% block content %}
<div class="page-title">
  <h1>What would you like to book?</h1>
  <p class="muted">Choose {{ "a stay, or " if offers_stays }}one or more treatments.</p>
</div>
{{ render_stay_links(catalogue) if offers_stays }}
{% if is_selection_invalid and parameters.staff_id and not member %}
{{ render_notice("That person can’t be booked now", "Continue to see who else is free.") }}
{% elif is_selection_invalid and not parameters.treatment_type_ids %}
{{ render_notice("Choose a treatment", "Tick at least one for the first animal too." if parameters.second_treatment_type_ids else "Tick at least one to see the free times.") }}
{% elif is_selection_invalid %}
{{ render_notice("Those treatments can’t be booked", "Choose up to " ~ max_treatment_count ~ " from this list.") }}
{% endif %}
<form id="treatments" class="stack" action="{{ catalogue.path }}/times">
  <input type="hidden" name="locationId" value="{{ location.id }}">
  {% if member %}
  <input type="hidden" name="staffId" value="{{ member.membership_id }}">
  {% endif %}
  <div class="card">
    {{ render_treatment_list("treatmentTypeId", parameters.treatment_type_ids) }}
  </div>
  <details class="card" {{ "open" if parameters.second_treatment_type_ids }}>
    <summary class="list-item">
      {{ render_artwork(organisation.booking_species[0]) }}
      <span class="grow">
        <span class="title">Add a second animal</span>
        <span class="secondary">Booked straight after the first</span>
      </span>
      {{ render_icon("chevron-right") }}
    </summary>
    {{ render_treatment_list("secondTreatmentTypeId", parameters.second_treatment_type_ids) }}
  </details>
</form>
{% if location.address %}
<div class="card">
  {{ render_summary_item(render_icon_badge("map-pin"), location_name, location.address) }}
</div>
{% endif %}
{% endblock %}

{% block action_bar %}
{% call render_action_bar() %}
<button class="button grow" form="treatments">See free times</button>
{% endcall %}
{% endblock %}
