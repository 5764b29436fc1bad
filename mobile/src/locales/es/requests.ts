import type { Messages } from '../types';

export const requests: Messages['requests'] = {
  waitingCount: { one: '%{count} espera respuesta', other: '%{count} esperan respuesta' },
  noMessage: 'Pide una habitación extra.',
  photoOf: 'Foto de %{name}',
  approve: 'Aprobar',
  reject: 'Rechazar',
  approveRequestOf: 'Aprobar la solicitud de %{name}',
  rejectRequestOf: 'Rechazar la solicitud de %{name}',
  noLongerListed: 'Esta solicitud ya se respondió y no aparece en la lista.',
  detailsTitle: 'Solicitud',
  answered: 'Respuestas recientes',
  empty: {
    title: 'No hay solicitudes pendientes',
    message: 'Cuando alguien pida una habitación extra, respondes desde aquí.',
  },
  outcome: {
    approved: 'Aprobada: %{room}',
    rejected: 'Rechazada',
    rejectedWithReason: 'Rechazada: %{reason}',
    answeredBy: 'Respuesta de %{name}, %{time}',
  },
  picker: {
    title: 'Elige la habitación',
    subtitle: '%{name} recibe al momento la habitación que toques.',
    search: 'Buscar habitación',
    unassigned: 'Sin asignar',
    assigned: 'Asignadas a otra persona',
    finished: 'Nada que limpiar',
    reassignHint: 'Se mueve la habitación entera y se avisa a quien la tiene ahora.',
    moreRooms: { one: 'Busca para ver %{count} más.', other: 'Busca para ver %{count} más.' },
    noMatch: 'Ninguna habitación coincide',
    noRooms: 'No queda otra habitación',
    noRoomsHint: 'Añade una habitación en Hostel o rechaza la solicitud.',
    saved: '%{room} asignada a %{name}',
  },
  rejection: {
    title: 'Rechazar solicitud',
    subtitle: '%{name} verá tu respuesta.',
    reason: 'Motivo (opcional)',
    saved: 'Solicitud rechazada',
  },
};
