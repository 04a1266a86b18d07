{% extends "layout.html" %}
{% set mode_label = texts.MODES[mode].format(locale) %}

{% block metadata %}
    <meta property="og:type" content="website">
    <meta property="og:site_name" content="Komshu">
    <meta property="og:title" content="{{ title }}">
    <meta property="og:description" content="{{ mode_label }} · {{ area_name }}">
    <meta property="og:url" content="{{ base_url }}{{ page_path }}">
    {% if photo_path %}<meta property="og:image" content="{{ base_url }}{{ photo_path }}">{% endif %}
    <meta name="twitter:card" content="summary_large_image">
{% endblock %}

{% block photo %}
      {% if photo_path %}<img src="{{ photo_path }}" alt="{{ title }}">{% endif %}
{% endblock %}

{% block details %}
        <p><span class="badge {{ mode }}">{{ mode_label }}</span> {{ area_name }}</p>
{% endblock %}
