{% from "pages/components.html" import render_artwork, render_icon %}

{% macro render_summary_item(leading, title, subtitle, change_url=none) %}
<div class="list-item">
  {{ leading }}
  <div class="grow">
    <p class="title">{{ title }}</p>
    {% if subtitle %}
    <p class="secondary">{{ subtitle }}</p>
    {% endif %}
  </div>
  {% if change_url %}
  <a class="text-button" href="{{ change_url }}">Change</a>
  {% endif %}
</div>
{% endmacro %}

{% macro render_icon_badge(icon_name) %}
<span class="icon-badge">{{ render_icon(icon_name) }}</span>
{% endmacro %}

{% macro format_time_range(start, end, formats) -%}
{{ formats.format_time(start) }}–{{ formats.format_time(end) }}
{%- endmacro %}

{% macro format_date_range(start, end, formats) -%}
{% for local_date in [start, end] | map("to_local_date", formats.timezone) | unique -%}
{{ " to " if not loop.first }}{{ formats.format_short_date(local_date) }}
{%- endfor %}
{%- endmacro %}

{% macro render_stay_links(catalogue) %}
{% if catalogue.stay_kinds %}
<div class="card">
  {% for kind in catalogue.stay_kinds %}
  <a class="list-item" href="{{ catalogue.path }}/stay?kind={{ kind }}">
    {{ render_icon_badge("sun" if kind == "daycare" else "moon") }}
    <span class="grow">
      <span class="title">{{ kind | capitalize }}</span>
      <span class="secondary">{{ "A day with us" if kind == "daycare" else "One night or more" }}{{ catalogue.describe_price(catalogue.organisation.get_stay_rate(kind)) }}</span>
    </span>
    {{ render_icon("chevron-right") }}
  </a>
  {% endfor %}
</div>
{% endif %}
{% endmacro %}

{% macro format_treatments(selection) -%}
{{ selection.treatment_types_per_animal | map("join", ", ", "name") | join(", then ") }}
{%- endmacro %}

{% macro render_summary_card(summary) %}
{% set formats = summary.formats %}
<div class="card">
  {{ render_summary_item(
    render_artwork(summary.request.species),
    summary.request.animal_name,
    summary.service_names | join(", "),
  ) }}
  {% if summary.request.stay_kind %}
  {{ render_summary_item(
    render_icon_badge("calendar"),
    format_date_range(summary.start, summary.end, formats),
    summary.stay and "Arrives " ~ formats.format_time(summary.start) ~ ", leaves " ~ formats.format_time(summary.end),
  ) }}
  {% else %}
  {{ render_summary_item(
    render_icon_badge("calendar"),
    formats.format_full_date(summary.start | to_local_date(formats.timezone)),
    format_time_range(summary.start, summary.end, formats) ~ (" with " ~ summary.staff_name if summary.staff_name else ""),
  ) }}
  {% endif %}
  {{ render_summary_item(
    render_icon_badge("map-pin"),
    "Home visit" if summary.is_home_visit else summary.location_name,
    summary.home_address if summary.is_home_visit else summary.location.address,
  ) }}
</div>
{% endmacro %}
