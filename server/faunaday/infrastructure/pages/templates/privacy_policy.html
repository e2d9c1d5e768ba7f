{% extends "pages/layout.html" %}

{% block title %}Privacy policy · Faunaday{% endblock %}

{% block content %}
<h1>Privacy policy</h1>
<p class="muted">Faunaday keeps the records of businesses that look after animals. The app has no advertising, analytics or tracking.</p>

<section class="card padded stack">
  <h2>What is stored</h2>
  <p><strong>Your account.</strong> Your name, your email address, a hash of your password, the businesses you belong to and your messages to Support.</p>
  <p><strong>A business’s records.</strong> What its team enters about clients, animals, visits and payments, with their photos, videos and documents, and who made each change.</p>
  <p><strong>Booking requests.</strong> The contact and animal details that a client types on a business’s booking page.</p>
</section>

<section class="card padded stack">
  <h2>What it is used for</h2>
  <p>To sign you in, to keep a team’s devices up to date, and to send email such as invitations, password resets and the reminders that a business turns on. Your network address is used to limit repeated requests.</p>
</section>

<section class="card padded stack">
  <h2>Who can see it</h2>
  <p>A business’s records are shown to its team, as far as each person’s role allows. The operator of this server can reach the data to run the service, and its email provider handles the messages that are sent.</p>
</section>

<section class="card padded stack">
  <h2>On your device</h2>
  <p>The app keeps a copy of your business’s records so that it works without signal. Signing out erases that copy.</p>
  <p>The camera, microphone and photo library are used only when you add a photo or video. A photo’s GPS position is removed when it is uploaded. A video keeps its position.</p>
</section>

<section class="card padded stack">
  <h2>Keeping and deleting</h2>
  <p>Data is kept for as long as its account or business exists, and an owner can export all of a business’s records from Settings.</p>
  <p>To delete your account, open Settings, tap your name and choose Delete account. This also deletes any business of which you are the only member. Copies remain in the operator’s backups until those are replaced.</p>
</section>

<section class="card padded stack">
  <h2>Questions</h2>
  <p>If you use the app, open Settings and choose Support to write to the operator. If you are a client of a business, ask that business to show, correct or delete what it holds about you.</p>
</section>
{% endblock %}
