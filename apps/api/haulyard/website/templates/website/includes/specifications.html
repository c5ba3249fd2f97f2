{% load humanize %}
<dl class="specifications">
  <div><dt>Condition</dt><dd>{{ listing.get_condition_display }}</dd></div>
  {% if listing.part_number %}<div><dt>Part number</dt><dd>{{ listing.part_number }}</dd></div>{% endif %}
  {% if listing.fits_makes %}<div><dt>Fits</dt><dd>{{ listing.fits_makes|join:", " }}</dd></div>{% endif %}
  {% if listing.odometer_km is not None %}<div><dt>Odometer</dt><dd>{{ listing.odometer_km|intcomma }} km</dd></div>{% endif %}
  {% if listing.hours %}<div><dt>Hours</dt><dd>{{ listing.hours|intcomma }}</dd></div>{% endif %}
  {% if listing.axle_configuration %}<div><dt>Axles</dt><dd>{{ listing.axle_configuration }}</dd></div>{% endif %}
  {% if listing.transmission %}<div><dt>Transmission</dt><dd>{{ listing.get_transmission_display }}</dd></div>{% endif %}
  {% if listing.power_hp %}<div><dt>Power</dt><dd>{{ listing.power_hp }} hp</dd></div>{% endif %}
  {% if listing.gvm_kg %}<div><dt>GVM</dt><dd>{{ listing.gvm_kg|intcomma }} kg</dd></div>{% endif %}
  {% if listing.gcm_kg %}<div><dt>GCM</dt><dd>{{ listing.gcm_kg|intcomma }} kg</dd></div>{% endif %}
  {% if listing.atm_kg %}<div><dt>ATM</dt><dd>{{ listing.atm_kg|intcomma }} kg</dd></div>{% endif %}
  {% for name, value in specs %}<div><dt>{{ name }}</dt><dd>{{ value }}</dd></div>{% endfor %}
  {% if listing.registration_expires_on %}<div><dt>Registered until</dt><dd>{{ listing.registration_expires_on|date:"j M Y" }}</dd></div>{% endif %}
  {% if listing.vin %}<div><dt>VIN or chassis</dt><dd>{{ listing.vin }}</dd></div>{% endif %}
  {% if listing.stock_number %}<div><dt>Stock number</dt><dd>{{ listing.stock_number }}</dd></div>{% endif %}
</dl>
