{# A page sets organisation, and may set location_name, back_url and step_number. #}
{% extends "pages/layout.html" %}
{% from "pages/components.html" import render_back_link, render_logo %}
{% set letterhead = build_letterhead(organisation) %}

{% block title %}Book with {{ organisation.name }}{% endblock %}

{% block head %}
<link rel="stylesheet" href="{{ build_static_url('booking.css') }}">
{% endblock %}

{% block body_class %}booking{% endblock %}

{% block header %}
{{ render_back_link(back_url) if back_url | default(none) else render_logo(letterhead) }}
<div class="grow">
  <p class="header-title truncated">{{ organisation.name }}</p>
  <p class="secondary truncated">{{ location_name if location_name | default(none) and location_name != organisation.name else "Online booking" }}</p>
</div>
{% if step_number is defined %}
<div class="step-progress">
  <span>Step {{ step_number }} of 3</span>
  {% for segment_number in range(1, 4) %}
  <span class="step-segment {{ 'is-reached' if segment_number <= step_number }}"></span>
  {% endfor %}
</div>
{% endif %}
{% endblock %}
