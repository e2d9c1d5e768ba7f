{% extends "booking/layout.html" %}
{% from "pages/components.html" import render_icon %}
{% from "booking/components.html" import render_icon_badge, render_stay_links %}
{% set organisation = catalogue.organisation %}

{% block content %}
<div class="page-title">
  <h1>Book an appointment</h1>
  <p class="muted">Where would you like to come?</p>
</div>
<div class="card">
  {% for option in catalogue.locations %}
  <a class="list-item" href="{{ catalogue.path }}?locationId={{ option.id }}">
    {{ render_icon_badge("map-pin") }}
    <span class="grow">
      <span class="title">{{ option.name }}</span>
      <span class="secondary">{{ option.address or "" }}</span>
    </span>
    {{ render_icon("chevron-right") }}
  </a>
  {% endfor %}
</div>
{% if catalogue.stay_kinds %}
<h2 class="section-title">Or ask for a stay</h2>
{{ render_stay_links(catalogue) }}
{% endif %}
{% endblock %}
