{% extends "website/layout.html" %}

{% block title %}Terms of use | Haulyard{% endblock %}
{% block metadata %}
  {% include "website/includes/metadata.html" with path=request.path title="Terms of use" description="The terms on which Haulyard is provided." %}
{% endblock %}

{% block content %}
  <article class="prose">
    <h1>Terms of use</h1>
    <p>Haulyard is run by {{ operator.name }}. By using the app or this website you agree to these terms.</p>
    <h2>What Haulyard does</h2>
    <p>We show listings that dealers and private sellers write. We do not own or inspect what is listed, and a sale is a contract between its buyer and seller. Price guides and repayment estimates are information, not valuations, advice or offers of credit.</p>
    <h2>Listing and messaging</h2>
    <ul>
      <li>List only what you have the right to sell, describe it truthfully, and say if money is owing on it.</li>
      <li>Upload only photos and videos that you may use. You allow us to show them with your listing.</li>
      <li>Fraud, harassment and offensive content are not tolerated. We may remove a listing or suspend an account that breaks these terms.</li>
    </ul>
    <h2>Payments</h2>
    <p>Where a seller accepts a deposit or payment through Haulyard, you pay us and we pass the money to the seller. We refund a payment that arrives after the item is no longer available.</p>
    <h2>Finance</h2>
    <p>With your consent we send your finance application to our finance partner, who decides on it under their own terms.</p>
    <h2>Your rights</h2>
    <p>Nothing here limits your rights under the Australian Consumer Law or New Zealand’s Consumer Guarantees Act.</p>
    <p>Questions go to <a href="mailto:{{ operator.email }}">{{ operator.email }}</a>.</p>
  </article>
{% endblock %}
