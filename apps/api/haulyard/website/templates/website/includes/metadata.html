{% load website %}{% public_url path as url %}
<meta name="description" content="{{ description|truncatechars:160 }}">
<link rel="canonical" href="{{ url }}">
<meta property="og:site_name" content="Haulyard">
<meta property="og:type" content="website">
<meta property="og:title" content="{{ title }}">
<meta property="og:description" content="{{ description|truncatechars:160 }}">
<meta property="og:url" content="{{ url }}">
{% if image_url %}
  <meta property="og:image" content="{{ image_url }}">
  <meta name="twitter:card" content="summary_large_image">
{% endif %}
