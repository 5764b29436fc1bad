TEXTS = {
    "erased_name": "Former team member",
    "reset_mail.subject": "Your Topsheet code",
    "reset_mail.body": (
        "Enter this code in Topsheet to choose a new password:\n\n"
        "{code}\n\n"
        "It works once, within {minutes} minutes.\n"
        "If you did not ask for it, ignore this message. Your password has not changed.\n"
    ),
    "export.date": "Date",
    "export.time": "Time",
    "export.activity": "Activity",
    "export.person": "Person",
    "export.room": "Room",
    "export.bed": "Bed",
    "export.minutes": "Extra minutes",
    "export.text": "Details",
    "activity.cleaning": "Bed cleaned",
    "activity.extra_time": "Extra time",
    "activity.note": "Note",
    "activity.maintenance_note": "Maintenance note",
    "preset.guestStillHere": "Guest still here",
    "preset.belongingsLeft": "Belongings left",
    "preset.outOfLinen": "Out of linen",
    "preset.somethingBroken": "Something is broken",
}
