<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Faunaday development server</title>
    <style>
      body { max-width: 680px; margin: 24px auto; padding: 0 16px; font: 15px/1.5 system-ui, sans-serif; }
      label { display: block; margin: 8px 0; }
      pre { white-space: pre-wrap; }
      iframe { width: 100%; height: 420px; border: 0; }
    </style>
  </head>
  <body>
    <h1>Faunaday development server</h1>

    <h2>Faults</h2>
    <form method="post" action="/dev/switches">
      <label>Delay each request by <input type="number" name="delay_seconds" min="0" max="60" step="0.1" value="{{ switches.delay_seconds }}"> seconds</label>
      <label><input type="checkbox" name="is_offline" {{ "checked" if switches.is_offline }}> Offline</label>
      <label><input type="checkbox" name="is_rejecting" {{ "checked" if switches.is_rejecting }}> Reject every write</label>
      <button>Apply</button>
    </form>

    <h2>Test logins</h2>
    <pre>{{ logins | join("\n") }}</pre>
    <p>Password: <code>{{ password }}</code></p>

    <h2>Captured mail</h2>
    {% for message in messages %}
    <details>
      <summary>{{ message.subject }} ({{ message.recipient }})</summary>
      <pre>{{ message.text | urlize }}</pre>
      <iframe title="HTML version" sandbox srcdoc="{{ message.html }}"></iframe>
    </details>
    {% else %}
    <p>No mail has been sent.</p>
    {% endfor %}
  </body>
</html>
