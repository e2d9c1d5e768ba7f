{% from "pages/components.html" import render_artwork %}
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
        {{ render_artwork("other") }}
        <p class="header-title">Faunaday</p>
        {% endblock %}
      </div>
    </header>
    <main>
      {% block main %}
      <div class="container content">
        {% block content %}{% endblock %}
      </div>
      {% block action_bar %}{% endblock %}
      {% endblock %}
    </main>
  </body>
</html>
