{% extends "booking/layout.html" %}
{% from "pages/components.html" import render_action_bar, render_icon, render_notice %}
{% from "booking/components.html" import render_icon_badge, render_summary_item %}
{% set organisation = catalogue.organisation %}
{% set back_url = catalogue.path if catalogue.locations | length > 1 else none %}
{% set step_number = 1 %}

{% block content %}
<div class="page-title">
  <h1>What would you like to book?</h1>
  <p class="muted">Choose one or more treatments for one animal.</p>
</div>
{% if is_selection_invalid and not selected_ids %}
{{ render_notice("Choose a treatment", "Tick at least one to see the free times.") }}
{% elif is_selection_invalid %}
{{ render_notice("Those treatments can’t be booked", "Choose up to " ~ max_treatment_count ~ " from this list.") }}
{% endif %}
<form id="treatments" class="card" action="{{ catalogue.path }}/times">
  <input type="hidden" name="locationId" value="{{ location.id }}">
  {% for treatment_type in catalogue.treatment_types %}
  <label class="list-item">
    <svg class="color-dot" viewBox="0 0 2 2" aria-hidden="true"><circle cx="1" cy="1" r="1" fill="{{ treatment_type.color_hex }}"/></svg>
    <span class="grow">
      <span class="title">{{ treatment_type.name }}</span>
      <span class="secondary">{{ treatment_type.default_minutes | format_duration }}</span>
    </span>
    <span class="choice">
      <input type="checkbox" name="treatmentTypeId" value="{{ treatment_type.id }}" {{ "checked" if treatment_type.id in selected_ids }}>
      <span class="checkbox">{{ render_icon("check") }}</span>
    </span>
  </label>
  {% endfor %}
</form>
{% if location.address %}
<div class="card">
  {{ render_summary_item(render_icon_badge("map-pin"), location.name, location.address) }}
</div>
{% endif %}
{% endblock %}

{% block action_bar %}
{% call render_action_bar() %}
<button class="button grow" form="treatments">See free times</button>
{% endcall %}
{% endblock %}
