{% extends "layout.html" %}

{% block details %}
        <p>{{ texts.UNAVAILABLE_MESSAGE.format(locale) }}</p>
{% endblock %}
