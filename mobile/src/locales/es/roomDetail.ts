import type { Messages } from '../types';

export const roomDetail: Messages['roomDetail'] = {
  title: 'Habitación',
  showAllBeds: 'Ver las %{total} camas',
  assign: 'Asignar',
  reassign: 'Reasignar',
  assignedTo: 'Asignada a',
  nobody: 'Nadie todavía',
  minutesToday: '%{minutes} min hoy',
  archived: 'Esta habitación se eliminó. Aún puedes leer sus notas.',
  notes: {
    title: 'Notas',
    empty: 'Aún no hay notas',
    failed: 'No se pudieron cargar las notas.',
    bed: 'Cama %{label}',
  },
  notHeld: {
    title: 'Esta habitación ya no está en tu lista',
    message: 'El responsable cambió las asignaciones. Las camas que limpiaste siguen contando.',
    action: 'Volver a mis habitaciones',
  },
};
