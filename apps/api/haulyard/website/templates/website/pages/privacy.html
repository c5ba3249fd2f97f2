{% extends "website/layout.html" %}

{% block title %}Privacy policy | Haulyard{% endblock %}
{% block metadata %}
  {% include "website/includes/metadata.html" with path=request.path title="Privacy policy" description="What Haulyard collects, who sees it, and how to delete it." %}
{% endblock %}

{% block content %}
  <article class="prose">
    <h1>Privacy policy</h1>
    <p>{{ operator.name }}, of {{ operator.address }}, is responsible for the personal information that Haulyard holds.</p>
    <h2>What we collect</h2>
    <ul>
      <li>Your email address, name, phone number and time zone, if you register.</li>
      <li>What you create: listings, photos, videos, enquiries, saved searches, want-to-buy requests, your watch list, orders and finance applications.</li>
      <li>Your position, only when you ask for stock near you or locate a listing or your yard. It is stored only in a search that you save, a listing that you place or your dealer profile.</li>
      <li>A token for your phone, if you switch on notifications.</li>
      <li>Error reports, which hold no name, contact details or position.</li>
    </ul>
    <h2>Who sees it</h2>
    <ul>
      <li>Anyone can see a published listing, with its seller’s name and phone number. A private seller’s listing shows their town, never their address. We remove location data from photos and videos.</li>
      <li>A seller sees the enquiries that you send them. Once an order is paid, its buyer and seller see each other’s contact details.</li>
      <li>Dealers see your want-to-buy requests without your contact details.</li>
      <li>Our finance partner receives a finance application that you consent to send.</li>
      <li>The companies that host our servers, mail and error reports handle data on our behalf.</li>
    </ul>
    <p>We do not sell personal information. This website sets cookies only to protect its forms and to sign you in.</p>
    <h2>Your choices</h2>
    <p>You can change your details in the app and <a href="/delete-account">delete your account</a> at any time. To see or correct what we hold, or to complain, email <a href="mailto:{{ operator.email }}">{{ operator.email }}</a>. You can also complain to the Office of the Australian Information Commissioner or New Zealand’s Privacy Commissioner.</p>
  </article>
{% endblock %}
