{% macro render_icon(name) %}
<svg class="icon" aria-hidden="true"><use href="{{ build_static_url('icons.svg') }}#{{ name }}"/></svg>
{% endmacro %}

{% macro render_artwork(species, class_name="") %}
<img class="artwork {{ class_name }}" src="{{ build_static_url('species/' ~ species ~ '.svg') }}" alt="">
{% endmacro %}

{% macro render_back_link(url) %}
<a class="icon-button back-link" href="{{ url }}" aria-label="Back">{{ render_icon("chevron-left") }}</a>
{% endmacro %}

{% macro render_empty_state(species, title, message) %}
<section class="empty-state">
  {{ render_artwork(species, "artwork-large") }}
  <h1>{{ title }}</h1>
  <p class="muted">{{ message }}</p>
  {{ caller() if caller is defined }}
</section>
{% endmacro %}

{% macro render_notice(title, message, tone="warning") %}
<div class="notice tone-{{ tone }}" role="alert">
  {{ render_icon("triangle-alert") }}
  <p><strong>{{ title }}</strong><br>{{ message }}</p>
</div>
{% endmacro %}

{% macro render_action_bar() %}
<div class="action-bar">
  <div class="container row">{{ caller() }}</div>
</div>
{% endmacro %}

{# Further keyword arguments become attributes of the input. #}
{% macro render_text_field(name, label, value="", error=none) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <input class="text-input" id="{{ name }}" name="{{ name }}" value="{{ value }}"{{ kwargs | xmlattr }}
    {%- if error %} aria-invalid="true" aria-describedby="{{ name }}-error" autofocus{% endif %}>
  {% if error %}
  <p class="field-error" id="{{ name }}-error">{{ error }}</p>
  {% endif %}
</div>
{% endmacro %}

{% macro render_logo(letterhead) %}
{% if letterhead and letterhead.logo_path %}
<img class="logo" src="{{ letterhead.logo_path }}" alt="">
{% else %}
{{ render_artwork("other") }}
{% endif %}
{% endmacro %}
