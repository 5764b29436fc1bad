import type { Messages } from '../types';

export const hostel: Messages['hostel'] = {
  code: {
    title: 'Código del hostel',
    hint: 'Tu equipo inicia sesión con este código.',
    message: 'El código de Topsheet de %{hostel} es %{code}',
  },
  sharing: {
    copy: 'Copiar',
    share: 'Enviar',
    copied: 'Copiado',
    copyFailed: 'No se pudo copiar. Prueba a enviarlo.',
    shareFailed: 'No se pudo enviar. Prueba a copiarlo.',
  },
  buildingHint: 'Añade plantas, habitaciones y camas',
  teamHint: 'Crea accesos para el personal de limpieza',
  maintenance: {
    hint: 'Las averías que comunica tu equipo',
    paid: 'De pago',
    nothingToFix: 'Nada que reparar',
    ticketCount: { one: '%{count} avería por reparar', other: '%{count} averías por reparar' },
  },
  history: {
    hint: 'Quién limpió cada cama, día a día',
    cleanedCount: { one: '%{count} cama limpiada hoy', other: '%{count} camas limpiadas hoy' },
  },
};
