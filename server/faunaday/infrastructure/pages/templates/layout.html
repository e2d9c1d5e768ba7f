{% from "pages/components.html" import render_logo %}
{# A business's page sets letterhead. #}
{% set letterhead = letterhead | default(none) %}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
    <title>{% block title %}Faunaday{% endblock %}</title>
    <link rel="icon" href="{{ build_static_url('species/other.svg') }}">
    <link rel="stylesheet" href="{{ build_static_url('tokens.css') }}">
    {% if theme is undefined or theme == "system" %}
    <link rel="stylesheet" href="{{ build_static_url('tokens-dark.css') }}" media="(prefers-color-scheme: dark)">
    {% elif theme == "dark" %}
    <link rel="stylesheet" href="{{ build_static_url('tokens-dark.css') }}">
    {% endif %}
    <link rel="stylesheet" href="{{ build_static_url('base.css') }}">
    <link rel="stylesheet" href="{{ build_static_url('components.css') }}">
    {% block head %}{% endblock %}
  </head>
  <body class="{% block body_class %}{% endblock %}">
    <header class="page-header">
      <div class="container row">
        {% block header %}
        {{ render_logo(letterhead) }}
        <p class="header-title">{{ letterhead.organisation_name if letterhead else "Faunaday" }}</p>
        {% endblock %}
      </div>
    </header>
    <main>
      {% block main %}
      <div class="container content">
        {% block content %}{% endblock %}
      </div>
      {% if letterhead and (letterhead.phone or letterhead.email or letterhead.footer) %}
      <footer class="container letterhead-footer secondary">
        {% if letterhead.phone %}
        <a href="tel:{{ letterhead.phone | replace(' ', '') }}">{{ letterhead.phone }}</a>
        {% endif %}
        {% if letterhead.email %}
        <a href="mailto:{{ letterhead.email }}">{{ letterhead.email }}</a>
        {% endif %}
        {% if letterhead.footer %}
        <p>{{ letterhead.footer }}</p>
        {% endif %}
      </footer>
      {% endif %}
      {% block action_bar %}{% endblock %}
      {% endblock %}
    </main>
  </body>
</html>
