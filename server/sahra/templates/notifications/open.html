{% extends "page.html" %}
{% block title %}Open in Sahra{% endblock %}
{% block head %}<meta name="robots" content="noindex" />{% endblock %}
{% block content %}
<h1>Your update is in the app</h1>
<p class="muted">Open this page on the phone where Sahra is installed.</p>
<a class="button" href="{{ app_url }}">Open Sahra</a>
{% endblock %}
