TEXTS = {
    "erased_name": "Ex membro del team",
    "reset_mail.subject": "Il tuo codice Topsheet",
    "reset_mail.body": (
        "Inserisci questo codice in Topsheet per scegliere una nuova password:\n\n"
        "{code}\n\n"
        "Vale una sola volta, entro {minutes} minuti.\n"
        "Se non l'hai richiesto, ignora questo messaggio. La tua password non è cambiata.\n"
    ),
    "export.date": "Data",
    "export.time": "Ora",
    "export.activity": "Attività",
    "export.person": "Persona",
    "export.room": "Camera",
    "export.bed": "Letto",
    "export.minutes": "Minuti extra",
    "export.text": "Dettagli",
    "activity.cleaning": "Letto pulito",
    "activity.extra_time": "Tempo extra",
    "activity.note": "Nota",
    "activity.maintenance_note": "Nota di manutenzione",
    "preset.guestStillHere": "Ospite in camera",
    "preset.belongingsLeft": "Oggetti dimenticati",
    "preset.outOfLinen": "Biancheria finita",
    "preset.somethingBroken": "Qualcosa è rotto",
}
