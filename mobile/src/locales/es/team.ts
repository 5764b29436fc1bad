import type { Messages } from '../types';

export const team: Messages['team'] = {
  title: 'Equipo',
  housekeeperCount: { one: '%{count} persona de limpieza', other: '%{count} personas de limpieza' },
  managerCount: { one: '%{count} responsable', other: '%{count} responsables' },
  groups: {
    housekeepers: 'Personal de limpieza',
    managers: 'Responsables',
    deactivated: 'Accesos desactivados',
  },
  status: {
    you: '%{name} (tú)',
    pending: 'Pendiente',
    pendingHint: 'Pendiente: aún tiene una contraseña temporal.',
  },
  empty: {
    title: 'Aún no hay personal de limpieza',
    message: 'Crea un acceso para cada persona. No necesitan correo electrónico.',
    action: 'Añadir personal',
  },
  fields: {
    name: 'Nombre',
    password: 'Contraseña temporal',
    passwordHint: 'Elegirá la suya al entrar por primera vez.',
    newPassword: 'Generar otra contraseña',
  },
  add: {
    action: 'Añadir persona',
    title: 'Nuevo acceso',
    submit: 'Crear acceso',
    roleHints: {
      housekeeper: 'Solo ve las camas que tiene asignadas.',
      manager: 'Puede hacer todo lo que haces tú.',
    },
  },
  handover: {
    title: 'Acceso de %{name}',
    hint: 'La contraseña solo se muestra esta vez.',
    addAnother: 'Añadir otra persona',
    greeting: 'Hola, %{name}. Este es tu acceso de Topsheet para %{hostel}.',
    instructions: 'Abre la app y elige «%{choice}».',
  },
  member: {
    rename: 'Cambiar nombre',
    pending: 'Aún tiene una contraseña temporal. Si la ha perdido, restablécela.',
    deactivated: 'Este acceso está desactivado y no se puede usar.',
    ownPassword: 'Cambia tu propia contraseña en Ajustes.',
  },
  reset: {
    action: 'Restablecer contraseña',
    confirm: 'Guardar nueva contraseña',
    message:
      'Se cierra la sesión de %{name} en todos los teléfonos y se levanta cualquier bloqueo.',
  },
  deactivation: {
    action: 'Desactivar',
    confirm: 'Desactivar acceso',
    title: '¿Desactivar a %{name}?',
    message:
      'Su sesión se cierra al momento y ya no puede entrar. Su historial se conserva y puedes reactivar el acceso cuando quieras.',
    unfinishedBeds: {
      one: '%{count} cama sin terminar queda sin asignar.',
      other: '%{count} camas sin terminar quedan sin asignar.',
    },
  },
  reactivation: {
    action: 'Reactivar',
    confirm: 'Reactivar acceso',
    title: '¿Reactivar a %{name}?',
    message: 'Podrá volver a entrar con la contraseña que tenía.',
  },
};
