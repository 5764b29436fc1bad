import type { Messages } from '../types';

export const history: Messages['history'] = {
  title: 'Historial',
  today: 'Hoy',
  yesterday: 'Ayer',
  pickDay: 'Elige un día',
  previous: {
    day: 'Día anterior',
    month: 'Mes anterior',
  },
  next: {
    day: 'Día siguiente',
    month: 'Mes siguiente',
  },
  chartTitle: 'Camas limpiadas por día',
  workTitle: 'Quién limpió qué',
  notesTitle: 'Notas',
  extraMinutes: '%{minutes} min extra',
  empty: {
    title: 'No hay actividad este día',
    message: 'Aquí aparecen las camas limpiadas, el tiempo extra y las notas. Prueba otro día.',
  },
  export: {
    title: 'Exportar',
    pickEnd: 'Ahora elige el último día',
    action: {
      one: 'Exportar %{count} día en CSV',
      other: 'Exportar %{count} días en CSV',
    },
    tooLong: 'Puedes exportar hasta %{maximum} días cada vez.',
    presets: {
      lastWeek: 'Últimos 7 días',
      thisMonth: 'Este mes',
      lastMonth: 'Mes pasado',
    },
  },
};
