{% extends "booking/layout.html" %}
{% from "booking/components.html" import render_stay_links %}
{% set organisation = catalogue.organisation %}

{% block content %}
<h1 class="page-title">What would you like to book?</h1>
{{ render_stay_links(catalogue) }}
{% endblock %}
