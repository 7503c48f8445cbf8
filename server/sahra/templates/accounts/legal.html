{% extends "page.html" %}
{% block title %}{{ document.title }}{% endblock %}
{% block content %}
<h1>{{ document.title }}</h1>
<p class="muted">{{ document.summary }}</p>
{% for section in document.sections %}
<h2>{{ section.heading }}</h2>
{% for paragraph in section.paragraphs %}
<p>{{ paragraph }}</p>
{% endfor %}
{% endfor %}
<h2>Contact</h2>
<p><a href="mailto:{{ document.contact_email }}">{{ document.contact_email }}</a></p>
<p class="muted">
  <a href="privacy">Privacy notice</a> · <a href="terms">Terms of use</a> ·
  <a href="delete-data">Delete your data</a>
</p>
{% endblock %}
