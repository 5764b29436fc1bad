{% extends "privacy/base.html" %}

{% block title %}Privacy{% endblock %}

{% block content %}
<p>Topsheet shows no ads and does no tracking. The app talks only to this server.</p>
<section>
  <h2>What is stored</h2>
  <ul>
    <li>Your name, your language, your username or e-mail address, and a hash of your password.</li>
    <li>Your hostel's rooms and beds, who they were assigned to, and who cleaned them and when.</li>
    <li>Notes, extra time, requests and photos. Location and camera details are removed from photos.</li>
    <li>The phones you are signed in on, as random numbers, and recent failed sign-ins.</li>
  </ul>
</section>
<section>
  <h2>Who can see it</h2>
  <p>Managers see everything in their own hostel. Housekeepers see only the rooms assigned to them. The operator of this server can reach the data in order to run the service.</p>
</section>
<section>
  <h2>How to have it deleted</h2>
  <p><strong>Managers</strong> ask in Settings to delete the hostel. After {{ erasure_days }} days all of its data and photos are erased. Until then any manager can cancel.</p>
  <p><strong>Housekeepers</strong> ask in Settings to delete their own data. The login ends at once, and your name, photos and everything you wrote are erased within a day. Cleaning counts and maintenance tickets remain, without your name.</p>
  <p>Backups are kept for at most 14 days, so deletion is complete within 30 days.</p>
</section>
<section>
  <h2>Questions</h2>
  <p>For questions, or for deletion when you cannot sign in, write to <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</p>
</section>
{% endblock %}
