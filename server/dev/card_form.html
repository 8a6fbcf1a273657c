<!doctype html>
<html lang="en-AU">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Development card gateway</title>
<style>
  body { max-width: 360px; margin: 48px auto; padding: 0 20px; font: 16px/1.5 system-ui, sans-serif; }
  button { display: block; width: 100%; margin: 12px 0; padding: 14px; font: inherit; text-align: left; }
</style>
</head>
<body>
<h1>Development card gateway</h1>
{% if setup.card %}
<p>Card saved. <a href="{{ setup.return_url }}">Return to Landside</a></p>
<script>
  // The browser preview opens this page in a pop-up, and has no app scheme to return to.
  if (window.opener) window.close();
  else location.replace({{ setup.return_url | tojson }});
</script>
{% else %}
<p>Choose a test card. No money moves.</p>
<form method="post">
  <button name="last_four" value="0417">Card 0417: is paid at once</button>
  <button name="last_four" value="0002">Card 0002: is declined</button>
  <button name="last_four" value="0003">Card 0003: times out, but is paid</button>
  <button name="last_four" value="0004">Card 0004: is paid after a delay</button>
</form>
{% endif %}
</body>
</html>
