{% extends "pages/layout.html" %}
{% from "pages/components.html" import render_action_bar, render_icon, render_notice %}

{% block head %}
<link rel="stylesheet" href="{{ build_static_url('support.css') }}">
<script type="module" src="{{ build_static_url('chat.js') }}"></script>
{% endblock %}

{% block body_class %}chat{% endblock %}

{% block main %}
<p id="chat-status" class="chat-status tone-warning" role="status"></p>
<div id="transcript" class="transcript" tabindex="0" role="region" aria-label="Messages"
  data-conversation-id="{{ conversation.id }}" data-role="{{ participant.role }}">
  <div class="container content">
    <noscript>{{ render_notice("The chat needs JavaScript", "Turn it on in this browser, then reload the page.") }}</noscript>
    <div id="introduction" class="introduction" {{ "hidden" if conversation.message_count }}>
      {% block introduction %}{% endblock %}
    </div>
    <div id="messages" class="message-list" role="log"></div>
    <div id="unsent-messages" class="message-list"></div>
  </div>
</div>
<form id="composer">
  {% call render_action_bar() %}
  <textarea class="text-input grow" name="text" rows="1" maxlength="{{ message_max_length }}" placeholder="Write a message" aria-label="Message"></textarea>
  <button class="button" aria-label="Send">{{ render_icon("send-horizontal") }}</button>
  {% endcall %}
</form>
<template id="message-template">
  <div class="message">
    <p class="message-text"></p>
    <p class="message-caption"></p>
  </div>
</template>
{% endblock %}
