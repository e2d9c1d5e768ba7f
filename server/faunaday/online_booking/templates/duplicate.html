{% extends "booking/layout.html" %}
{% from "pages/components.html" import render_action_bar, render_icon %}

{% block title %}Already sent · {{ organisation.name }}{% endblock %}

{% block content %}
<section class="empty-state">
  <span class="icon-badge status-icon tone-accent">{{ render_icon("check") }}</span>
  <h1>Already sent</h1>
  <p class="muted">{{ organisation.name }} already has your request for {{ details.animal_name }} at this time, so we didn’t send another. To change anything in it, contact {{ organisation.name }}.</p>
</section>
{% if details.notes %}
<div class="card">
  <p class="secondary">Your note, in case you want to pass it on</p>
  <p>{{ details.notes }}</p>
</div>
{% endif %}
{% endblock %}

{% block action_bar %}
{% call render_action_bar() %}
<a class="button grow tone-neutral" href="{{ booking_url }}">Book another</a>
{% endcall %}
{% endblock %}
