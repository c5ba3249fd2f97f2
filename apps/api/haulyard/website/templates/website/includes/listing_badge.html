{% if listing.status != "active" %}<span class="badge">{{ listing.get_status_display }}</span>
{% elif listing.deposit_paid %}<span class="badge badge-information">Deposit paid</span>
{% elif listing.previous_price > listing.price %}<span class="badge badge-success">Price drop</span>
{% endif %}
