import type { Messages } from '../types';

export const inbox: Messages['inbox'] = {
  unreadCount: { one: '%{count} sin leer', other: '%{count} sin leer' },
  allRead: 'Estás al día',
  unread: 'Sin leer',
  markAllRead: 'Marcar todo leído',
  today: 'Hoy',
  yesterday: 'Ayer',
  empty: {
    title: 'Aún no hay avisos',
    manager:
      'Aquí llegan al momento las habitaciones terminadas, las notas, el tiempo extra y las solicitudes.',
    housekeeper: 'Aquí llegan las habitaciones nuevas y las respuestas a tus solicitudes.',
  },
  entry: {
    roomCleaned: '%{room}: limpieza terminada',
    finishedBy: 'Terminada por %{name}',
    note: 'Nota sobre %{location}',
    maintenance: 'Avería en %{location}',
    extraTime: '%{minutes} min extra en %{room}',
    requestNew: 'Solicitud de habitación extra',
    approved: 'Solicitud aprobada',
    roomGiven: '%{name} te ha asignado %{room}',
    rejected: 'Solicitud no aprobada',
    assigned: { one: 'Nueva tarea en %{room}', other: 'Nuevas tareas en %{count} habitaciones' },
    unassigned: {
      one: 'Camas de %{room} retiradas de tu lista',
      other: 'Camas de %{count} habitaciones retiradas de tu lista',
    },
    quote: '%{name}: %{text}',
    from: 'De %{name}',
  },
  push: {
    title: 'Notificaciones',
    on: 'Activadas',
    off: 'Apagadas',
    offHint: 'Los avisos siguen en la app',
    promptTitle: '¿Activar las notificaciones?',
    promptMessage: {
      manager: 'Te avisamos cuando una habitación está limpia o alguien te necesita.',
      housekeeper: 'Te avisamos cuando recibes una habitación nueva o una respuesta.',
    },
    allow: 'Activar',
    dismiss: 'Ahora no',
  },
};
