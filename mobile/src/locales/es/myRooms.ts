import type { Messages } from '../types';

export const myRooms: Messages['myRooms'] = {
  title: 'Mis habitaciones',
  stale: 'Sin actualizar, %{date}',
  bedsToGo: { one: 'cama por hacer', other: 'camas por hacer' },
  roomDone: 'Habitación lista',
  doneAt: 'Lista a las %{time}',
  waitForGuest: 'Espera al huésped',
  bedHint: 'Marca la cama como limpia',
  stayOver: '%{name}: el huésped se queda otra noche, no hay nada que limpiar.',
  doFirst: {
    title: 'Haz primero',
    reason: 'Llegan antes',
  },
  undo: {
    action: 'Deshacer',
    bedCleaned: '%{name} marcada como limpia',
    roomCleaned: 'Habitación lista: %{name}',
    tooLate: '%{name} ya está marcada como limpia. Pide al responsable que lo cambie.',
  },
  empty: {
    title: 'Aún no tienes habitaciones asignadas.',
    message: 'Aparecerán aquí en cuanto el responsable te las asigne.',
  },
  allDone: {
    title: 'Todo listo',
    message: {
      one: 'Tu cama de hoy está lista. ¡Gracias!',
      other: 'Tus %{count} camas están listas. ¡Gracias!',
    },
    onlyStayOvers: 'Todos los huéspedes de tus habitaciones se quedan otra noche.',
  },
  requests: {
    title: 'Tus solicitudes',
    pending: 'Esperando respuesta',
    approved: 'Aprobada: %{room}',
    rejected: 'No aprobada',
    reason: 'Motivo: %{reason}',
  },
};
