import type { Messages } from '../types';

export const liveBoard: Messages['liveBoard'] = {
  title: 'Panel en vivo',
  summary: {
    one: '%{clean} de %{count} cama limpia',
    other: '%{clean} de %{count} camas limpias',
  },
  enterFullScreen: 'Pantalla completa',
  exitFullScreen: 'Salir de pantalla completa',
  connectionLost: 'Sin conexión, sin actualizar.',
  earlierDay: 'No está al día. Este es el panel del %{day}.',
  ticketCount: {
    one: '%{count} avería por reparar',
    other: '%{count} averías por reparar',
  },
  statuses: {
    notStarted: 'sin empezar',
    inProgress: 'en curso',
    done: 'terminada',
    nothingToClean: 'nada que limpiar',
  },
  team: {
    title: 'Equipo',
    empty: 'Hoy nadie tiene habitaciones todavía.',
    unassignedCount: {
      one: '%{count} cama sin asignar',
      other: '%{count} camas sin asignar',
    },
  },
};
