{% extends "page.html" %}
{% if is_open %}
{% set description = "You're invited to help pick the night. Open the plan in Sahra and cast your vote." %}
{% else %}
{% set description = "Voting has finished, or this link isn't right. Ask your friend for a new one." %}
{% endif %}

{% block title %}{{ title }}{% endblock %}

{% block head %}
<meta name="robots" content="noindex" />
<meta name="description" content="{{ description }}" />
<meta property="og:type" content="website" />
<meta property="og:site_name" content="Sahra" />
<meta property="og:title" content="{{ title }}" />
<meta property="og:description" content="{{ description }}" />
<meta property="og:url" content="{{ page_url }}" />
<meta property="og:image" content="{{ image_url }}" />
<meta property="og:image:width" content="1200" />
<meta property="og:image:height" content="630" />
<meta name="twitter:card" content="summary_large_image" />
<style>
  .sunset {
    width: 100%;
    height: auto;
    margin: -1.5rem 0 1.5rem;
    border-radius: 20px;
  }
  .button {
    display: block;
    margin: 1.5rem 0;
    text-align: center;
  }
  .note {
    font-size: 0.875rem;
    text-align: center;
  }
</style>
{% endblock %}

{% block content %}
<img class="sunset" src="/link-preview.png" width="1200" height="630" alt="" />
<h1 dir="auto">{{ title }}</h1>
<p class="muted">{{ description }}</p>
<a class="button" href="{{ app_url }}">Open in Sahra</a>
<p class="muted note">
  No app yet? Install Sahra from your phone's app store, then open this link again. Sahra is free,
  for guests aged 21 and over.
</p>
{% endblock %}
