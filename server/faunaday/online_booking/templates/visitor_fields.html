{# Import with context: the macros read organisation, values, field_errors and the form's settings. #}
{% from "pages/components.html" import render_notice, render_text_field %}

{% macro render_field(name, label) %}
{{ render_text_field(name, label, values.get(name, ""), field_errors.get(name), **kwargs) }}
{% endmacro %}

{% macro render_animal_fields(name_field, breed_field, species_field, is_required=true) %}
{% set offered_species = organisation.booking_species %}
<div class="field-pair">
  {{ render_field(name_field, "Animal’s name", autocomplete="off", autocapitalize="words", required="" if is_required else none) }}
  {{ render_field(breed_field, "Breed (optional)", autocomplete="off", autocapitalize="words") }}
</div>
{% if offered_species | length == 1 and species_field not in field_errors %}
<input type="hidden" name="{{ species_field }}" value="{{ offered_species[0] }}">
{% else %}
<fieldset>
  <legend class="field-label">Kind of animal</legend>
  <div class="choice-grid">
    {% for species in offered_species %}
    <label class="choice">
      <input type="radio" name="{{ species_field }}" value="{{ species }}" required {{ "checked" if values.get(species_field) == species }}>
      <span class="option"><img src="{{ build_static_url('species/' ~ species ~ '.svg') }}" alt="">{{ species | capitalize }}</span>
    </label>
    {% endfor %}
  </div>
  {% if species_field in field_errors %}
  <p class="field-error">{{ field_errors[species_field] }}</p>
  {% endif %}
</fieldset>
{% endif %}
{% endmacro %}

{% macro render_form_start() %}
<input type="hidden" name="formKey" value="{{ form_key }}">
{% if is_rate_limited %}
{{ render_notice("Too many requests for now", "Wait for an answer to the ones you’ve sent, or contact " ~ organisation.name ~ " directly.", "danger") }}
{% endif %}
{% endmacro %}

{% macro render_contact_fields() %}
<h2 class="section-title">About you</h2>
<div class="field-pair">
  {{ render_field("firstName", "First name", autocomplete="given-name", autocapitalize="words", required="") }}
  {{ render_field("lastName", "Last name", autocomplete="family-name", autocapitalize="words") }}
</div>
{{ render_field("email", "Email", type="email", autocomplete="email", required="") }}
{% endmacro %}

{% macro render_form_end() %}
<div class="field">
  <label for="notes">Anything we should know? (optional)</label>
  <textarea class="text-input" id="notes" name="notes" rows="3" maxlength="{{ notes_max_length }}">{{ values.get("notes", "") }}</textarea>
  {% if "notes" in field_errors %}
  <p class="field-error">{{ field_errors.notes }}</p>
  {% endif %}
</div>
<p class="secondary">Your details go to {{ organisation.name }}, who will confirm your booking. You don’t need an account.</p>
{% endmacro %}
