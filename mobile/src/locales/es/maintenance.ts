import type { Messages } from '../types';

export const maintenance: Messages['maintenance'] = {
  title: 'Mantenimiento',
  photo: 'Foto, %{location}',
  tabs: {
    open: 'Abiertas',
    inProgress: 'En curso',
    fixed: 'Reparadas',
  },
  statuses: {
    open: 'Abierta',
    inProgress: 'En curso',
    fixed: 'Reparada',
  },
  actions: {
    open: 'Empezar a reparar',
    inProgress: 'Marcar reparada',
    fixed: 'Reabrir',
  },
  moved: {
    open: '%{location}: avería reabierta',
    inProgress: '%{location}: en curso',
    fixed: '%{location}: avería reparada',
  },
  edit: {
    title: 'Editar avería',
    description: 'Descripción',
    placeholder: 'Quién se encarga, qué piezas, para cuándo',
  },
  empty: {
    open: {
      title: 'No hay averías abiertas',
      message: 'Las notas con «Necesita mantenimiento» aparecen aquí.',
    },
    inProgress: {
      title: 'No hay reparaciones en curso',
      message: 'Empieza a reparar una avería abierta y pasará aquí.',
    },
    fixed: {
      title: 'Aún no hay nada reparado',
      message: 'Las averías reparadas se quedan aquí y puedes reabrirlas.',
    },
  },
};
