{% extends "privacy/base.html" %}

{% block title %}Privacidad{% endblock %}

{% block content %}
<p>Topsheet no muestra anuncios ni te rastrea. La app solo se comunica con este servidor.</p>
<section>
  <h2>Qué se guarda</h2>
  <ul>
    <li>Tu nombre, tu idioma, tu usuario o correo electrónico y un hash de tu contraseña.</li>
    <li>Las habitaciones y camas de tu hostel, a quién se asignaron, y quién las limpió y cuándo.</li>
    <li>Notas, tiempo extra, solicitudes y fotos. De las fotos se eliminan la ubicación y los datos de la cámara.</li>
    <li>Los teléfonos en los que has iniciado sesión, como números aleatorios, y los intentos fallidos recientes.</li>
  </ul>
</section>
<section>
  <h2>Quién puede verlo</h2>
  <p>Los responsables ven todo lo de su propio hostel. El personal de limpieza solo ve las habitaciones que tiene asignadas. El operador de este servidor puede acceder a los datos para prestar el servicio.</p>
</section>
<section>
  <h2>Cómo pedir que se borre</h2>
  <p><strong>Los responsables</strong> piden eliminar el hostel en Ajustes. A los {{ erasure_days }} días se borran todos sus datos y fotos. Hasta entonces, cualquier responsable puede cancelarlo.</p>
  <p><strong>El personal de limpieza</strong> pide eliminar sus propios datos en Ajustes. El acceso termina al instante, y tu nombre, tus fotos y todo lo que escribiste se borran en un día como máximo. Los recuentos de limpieza y las averías se conservan, sin tu nombre.</p>
  <p>Las copias de seguridad se guardan 14 días como máximo, así que el borrado se completa en 30 días.</p>
</section>
<section>
  <h2>Preguntas</h2>
  <p>Si tienes preguntas, o necesitas borrar tus datos y no puedes iniciar sesión, escribe a <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</p>
</section>
{% endblock %}
