import type { Messages } from '../types';

export const assign: Messages['assign'] = {
  title: 'Asignar',
  chooseBeds: 'Elige habitaciones o camas',
  assignBeds: {
    one: 'Asignar %{count} cama',
    other: 'Asignar %{count} camas',
  },
  toCleanCount: '%{count} por limpiar',
  choosePerson: 'Elige a una persona',
  assignTo: 'Asignar a %{name}',
  heldBy: 'Asignada a %{name}',
  instructions: 'Instrucciones (opcional)',
  instructionsPlaceholder: '¿Algo especial para hoy?',
  takeFrom: 'Ahora lo tiene %{name}: %{beds}. Avisaremos a ambos.',
  unassign: 'Quitar asignación',
  assigned: {
    one: '%{count} cama asignada a %{name}',
    other: '%{count} camas asignadas a %{name}',
  },
  unassigned: {
    one: '%{count} cama sin asignar',
    other: '%{count} camas sin asignar',
  },
  load: {
    none: 'Aún sin camas',
    done: {
      one: '%{count} cama hecha',
      other: 'Las %{count} camas hechas',
    },
    left: {
      one: '%{count} cama por hacer',
      other: '%{count} camas por hacer',
    },
  },
  noTeam: {
    title: 'Aún no hay personal de limpieza',
    message: 'Crea un acceso para cada persona y asígnale habitaciones.',
    action: 'Añadir al equipo',
  },
  split: {
    title: 'Repartir por igual',
    teaser: {
      one: 'Da %{count} cama sin asignar a quien tenga menos',
      other: 'Reparte %{count} camas entre quienes están de turno',
    },
    hint: 'Marca quién está de turno. Toca una habitación para moverla.',
    chooseShift: 'Marca quién está de turno',
    offShift: 'Fuera de turno',
    held: 'Ya asignadas: %{count}',
    moveRoom: 'Mover %{room}',
    moveTo: {
      one: '¿Quién se encarga de esta cama?',
      other: '¿Quién se encarga de estas %{count} camas?',
    },
    saved: {
      one: '%{count} cama asignada',
      other: '%{count} camas asignadas',
    },
    skipped: {
      one: 'Guardado, salvo %{count} cama asignada o eliminada en otro teléfono.',
      other: 'Guardado, salvo %{count} camas asignadas o eliminadas en otro teléfono.',
    },
  },
};
