<!doctype html>
<html lang="en-AU">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Landside statement, {{ title }}</title>
<style>
  @page { size: A4; margin: 14mm; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    margin: 0; color: #16161d; font: 12px/1.45 -apple-system, Roboto, Helvetica, Arial, sans-serif;
    font-variant-numeric: tabular-nums;
  }
  header {
    display: flex; justify-content: space-between; align-items: flex-end; gap: 24px;
    padding: 22px 24px; border-radius: 14px; background: #0a0a0f; color: #f0efe8;
  }
  header p { color: #c5c3cc; }
  h1 { margin: 14px 0 2px; font-size: 26px; line-height: 1.2; letter-spacing: -0.4px; }
  h2 { margin: 0 0 6px; color: #7a6120; font-size: 10.5px; letter-spacing: 1.2px; text-transform: uppercase; }
  p { margin: 0; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 6px 0; border-bottom: 1px solid #e6e4de; text-align: left; vertical-align: top; }
  .brand { color: #e8c76b; font-size: 13px; font-weight: 700; letter-spacing: 3px; }
  .driver { max-width: 45%; text-align: right; overflow-wrap: anywhere; }
  .driver strong { color: #f0efe8; font-size: 14px; }
  .amount { padding-left: 14px; text-align: right; white-space: nowrap; }
  .secondary { color: #5f5d69; font-size: 10.5px; }
  .summary { display: flex; align-items: flex-start; gap: 32px; margin: 24px 0 28px; }
  .summary section { flex: 1; }
  .balance tr:last-child td { border-top: 2px solid #16161d; border-bottom: 0; font-size: 15px; font-weight: 700; }
  .gst { padding: 16px 18px; border-radius: 12px; background: #faf5e6; }
  .gst td { border-color: #eadfbd; }
  .gst p { margin-top: 10px; }
  .lines th { border-color: #16161d; color: #5f5d69; font-size: 10.5px; }
  .date { padding-right: 14px; white-space: nowrap; }
  .description { width: 100%; overflow-wrap: anywhere; }
</style>
</head>
<body>
<header>
  <div>
    <div class="brand">LANDSIDE</div>
    <h1>{{ title }}</h1>
    <p>
      Earnings statement, {{ statement.period.first_day | long_date }} to
      {{ (issued_on if is_partial else statement.period.last_day) | long_date }}
      {%- if is_partial %} (so far){% endif %}
    </p>
  </div>
  <p class="driver">
    <strong>{{ statement.driver.name }}</strong><br>
    {{ statement.driver.email }}<br>
    Issued {{ issued_on | long_date }}
  </p>
</header>

<div class="summary">
  <section class="balance">
    <h2>Summary</h2>
    <table>
      <tr><td>Trips</td><td class="amount">{{ statement.totals.trip_count }}</td></tr>
      {%- for label, cents in balance_rows %}
      <tr><td>{{ label }}</td><td class="amount">{{ cents | currency }}</td></tr>
      {%- endfor %}
    </table>
  </section>
  <section class="gst">
    <h2>GST guide</h2>
    <table>
      {%- for label, cents in gst_rows %}
      <tr><td>{{ label }}</td><td class="amount"><strong>{{ cents | currency }}</strong></td></tr>
      {%- endfor %}
    </table>
    <p class="secondary">{{ gst_note }}</p>
    <p class="secondary">Gross earnings are fares, tolls, airport fees, waiting pay and cancellation fees.</p>
  </section>
</div>

<h2>Activity</h2>
{%- if statement.lines %}
<table class="lines">
  <thead>
    <tr>
      <th>Date</th>
      <th>Description</th>
      <th class="amount">Gross</th>
      <th class="amount">Commission</th>
      <th class="amount">Amount</th>
      <th class="amount">Balance</th>
    </tr>
  </thead>
  <tbody>
    {%- for line in statement.lines %}
    <tr>
      <td class="date">
        {{ line.occurred_at.day }} {{ line.occurred_at.strftime("%b") }}
        <div class="secondary">{{ line.occurred_at.strftime("%I:%M %p").lstrip("0") | lower }}</div>
      </td>
      <td class="description">
        {{ line.description }}
        <div class="secondary">{{ line.type_name }}{% if line.reference %} · {{ line.reference }}{% endif %}</div>
      </td>
      {%- for cents in (line.gross_cents, line.commission_cents) %}
      <td class="amount">{% if cents is not none %}{{ cents | currency }}{% endif %}</td>
      {%- endfor %}
      <td class="amount"><strong>{{ line.amount_cents | currency }}</strong></td>
      <td class="amount">{{ line.balance_cents | currency }}</td>
    </tr>
    {%- endfor %}
  </tbody>
</table>
{%- else %}
<p>No activity in this period.</p>
{%- endif %}
</body>
</html>
