<section id="enquiry" class="card stack">
  <h2>Message the seller</h2>
  {% if request.GET.sent and not errors %}
    <p class="notice notice-success" role="status">Message sent. {{ seller.name }} will reply by phone or email.</p>
  {% else %}
    <form class="stack" method="post" action="{{ listing.get_absolute_url }}#enquiry">
      {% csrf_token %}
      <input type="hidden" name="id" value="{{ enquiry.id }}">
      {% if errors %}<p class="notice notice-error" role="alert">{% firstof errors.form.0 "Your message wasn’t sent. Check the details below." %}</p>{% endif %}
      <div class="field">
        <label for="name">Your name</label>
        <input id="name" name="name" value="{{ enquiry.name }}" autocomplete="name" maxlength="100" required{% if errors.name %} aria-invalid="true" aria-describedby="name-error"{% endif %}>
        {% include "field_error.html" with name="name" errors=errors.name %}
      </div>
      <div class="field">
        <label for="contact">Phone or email</label>
        <input id="contact" name="contact" value="{{ enquiry.contact }}" autocapitalize="none" spellcheck="false" maxlength="254" required{% if errors.contact %} aria-invalid="true" aria-describedby="contact-error"{% endif %}>
        {% include "field_error.html" with name="contact" errors=errors.contact %}
      </div>
      <div class="field">
        <label for="message">Message</label>
        <textarea id="message" name="message" rows="3" maxlength="2000" required{% if errors.message %} aria-invalid="true" aria-describedby="message-error"{% endif %}>{{ enquiry.message }}</textarea>
        {% include "field_error.html" with name="message" errors=errors.message %}
      </div>
      <button class="button button-secondary">Send message</button>
    </form>
  {% endif %}
</section>
