TEXTS = {
    "erased_name": "Antiguo miembro del equipo",
    "reset_mail.subject": "Tu código de Topsheet",
    "reset_mail.body": (
        "Introduce este código en Topsheet para elegir una contraseña nueva:\n\n"
        "{code}\n\n"
        "Sirve una sola vez, durante {minutes} minutos.\n"
        "Si no lo has pedido, ignora este mensaje. Tu contraseña no ha cambiado.\n"
    ),
    "export.date": "Fecha",
    "export.time": "Hora",
    "export.activity": "Actividad",
    "export.person": "Persona",
    "export.room": "Habitación",
    "export.bed": "Cama",
    "export.minutes": "Minutos extra",
    "export.text": "Detalles",
    "activity.cleaning": "Cama limpiada",
    "activity.extra_time": "Tiempo extra",
    "activity.note": "Nota",
    "activity.maintenance_note": "Nota de mantenimiento",
    "preset.guestStillHere": "El huésped sigue aquí",
    "preset.belongingsLeft": "Objetos olvidados",
    "preset.outOfLinen": "Falta ropa de cama",
    "preset.somethingBroken": "Hay algo roto",
}
