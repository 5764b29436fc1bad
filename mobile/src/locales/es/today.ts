import type { Messages } from '../types';

export const today: Messages['today'] = {
  title: 'Hoy',
  select: 'Seleccionar camas',
  searchPlaceholder: 'Habitación o cama',
  stale: 'Sin actualizar',
  earlierDay: 'Este es un día anterior. Conéctate para ver el de hoy y hacer cambios.',
  noRooms: {
    title: 'Aún no hay habitaciones',
    message: 'Añade plantas, habitaciones y camas, y aparecerán aquí cada mañana.',
    action: 'Configurar el edificio',
  },
  summary: {
    total: {
      one: '/ %{count} cama',
      other: '/ %{count} camas',
    },
    earlyCheckins: {
      one: '%{count} llegada temprana por limpiar',
      other: '%{count} llegadas tempranas por limpiar',
    },
    unassigned: {
      one: '%{count} cama sin asignar',
      other: '%{count} camas sin asignar',
    },
    allAssigned: {
      one: 'Falta %{count} cama, ya asignada',
      other: 'Faltan %{count} camas, todas asignadas',
    },
    allClean: 'Todas las camas están listas',
  },
  filters: {
    all: 'Todas',
    toDo: 'Por hacer %{count}',
    unassigned: 'Sin asignar %{count}',
    ready: 'Listas %{count}',
  },
  noMatch: {
    search: 'Ninguna habitación o cama coincide con «%{query}»',
    toDo: 'No queda nada por limpiar',
    unassigned: 'Todas las camas por limpiar están asignadas',
    ready: 'Aún no hay camas listas',
    showAll: 'Ver todas las camas',
  },
  room: {
    unassigned: 'Sin asignar',
    unassignedCount: '%{count} sin asignar',
    noBeds: 'Aún no hay camas',
    notes: {
      one: '%{count} nota',
      other: '%{count} notas',
    },
    extraTime: '%{minutes} min extra',
  },
  bed: {
    hint: 'Cambia al siguiente estado',
    nights: {
      one: '%{count} noche',
      other: '%{count} noches',
    },
    cleanedBy: 'Limpiada por %{name} a las %{time}',
    unused: 'Nadie durmió en ella',
  },
  beds: {
    inRoom: '%{beds} en %{room}',
    pair: '%{first} y %{last}',
    moreRooms: {
      one: '%{count} habitación más',
      other: '%{count} habitaciones más',
    },
  },
  actions: {
    markClean: 'Marcar limpia',
    markCleanDetail: 'La has limpiado tú',
    alreadyClean: 'Ya limpia',
    cleanAgain: 'Limpiar de nuevo',
    cleanAgainDetail: 'Vuelve a la lista de pendientes',
  },
  alreadyClean: {
    title: {
      one: '¿De verdad está limpia esta cama?',
      other: '¿De verdad están limpias estas %{count} camas?',
    },
    message: {
      one: 'Ayer terminó ocupada o sin limpiar. Aparecerá como lista y nadie la limpiará.',
      other: 'Ayer terminaron ocupadas o sin limpiar. Aparecerán como listas y nadie las limpiará.',
    },
    confirm: {
      one: 'Sí, está limpia',
      other: 'Sí, están limpias',
    },
  },
  selection: {
    count: {
      one: '%{count} seleccionada',
      other: '%{count} seleccionadas',
    },
    hint: 'Toca camas o habitaciones enteras',
    all: 'Seleccionar todas',
    none: 'Deseleccionar',
    floor: '%{action}: %{floor}',
  },
  checkOuts: {
    title: 'Marcar salidas',
    hint: 'En las camas sin tocar, el huésped se queda',
    checkOut: 'Salida',
    empty: 'Vacía',
    save: 'Guardar %{totals}',
    checkOutCount: {
      one: '%{count} salida',
      other: '%{count} salidas',
    },
    emptyCount: {
      one: '%{count} vacía',
      other: '%{count} vacías',
    },
    stayOverCount: {
      one: '%{count} se queda',
      other: '%{count} se quedan',
    },
    cleaned: '%{label} se limpió hoy, así que sigue limpia.',
    discardTitle: '¿Salir sin guardar?',
    discardMessage: {
      one: 'Has marcado %{count} cama. El cambio se perderá.',
      other: 'Has marcado %{count} camas. Los cambios se perderán.',
    },
  },
};
