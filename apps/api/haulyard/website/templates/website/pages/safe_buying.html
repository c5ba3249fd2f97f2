{% extends "website/layout.html" %}

{% block title %}Buying safely | Haulyard{% endblock %}
{% block metadata %}
  {% include "website/includes/metadata.html" with path=request.path title="Buying safely" description="How to check a truck and its seller before you pay." %}
{% endblock %}

{% block content %}
  <article class="prose">
    <h1>Buying safely</h1>
    <p>Most sales go smoothly. These checks catch most of the ones that wouldn’t.</p>
    <h2>See it before you pay</h2>
    <p>Inspect the vehicle where it stands, or send a mechanic you chose yourself. Be wary of a seller who is always away, offers to arrange freight, or rushes you.</p>
    <h2>Check the VIN</h2>
    <p>Match the number on the chassis to the listing and the registration papers. Then search it on the <a href="https://www.ppsr.gov.au">Australian PPSR</a> or the <a href="https://ppsr.companiesoffice.govt.nz">New Zealand PPSR</a>. If money is owing on a truck, the lender may be able to take it back after you buy it.</p>
    <h2>Compare the price</h2>
    <p>A truck priced far below others of its model and year is the commonest sign of a scam. The app shows a price guide when there are enough to compare.</p>
    <h2>Confirm bank details by phone</h2>
    <p>Ring the seller on the number in the listing before you transfer money, especially if an email says their account has changed. Never share a sign-in code.</p>
    <h2>Tell us</h2>
    <p>Use “Report this listing” in the app, or email <a href="mailto:{{ operator.email }}">{{ operator.email }}</a>. If you have lost money, call your bank first.</p>
  </article>
{% endblock %}
