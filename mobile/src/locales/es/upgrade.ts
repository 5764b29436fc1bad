import type { Messages } from '../types';

export const upgrade: Messages['upgrade'] = {
  liveBoard: {
    title: 'El Panel en vivo viene con los planes de pago',
    benefit: 'Habitaciones y personal de un vistazo, también a pantalla completa en recepción.',
  },
  maintenance: {
    title: 'Mantenimiento viene con los planes de pago',
    benefit: 'Sigue cada avería hasta que se repare, también las ya comunicadas.',
  },
  instructions:
    'Tu hostel tiene el plan gratuito. Para cambiarlo, envía el código del hostel %{code} a',
  action: 'Pedir un plan de pago',
  mailSubject: 'Plan de pago para %{name} (%{code})',
  noMailApp: 'No se abrió ninguna app de correo. Escribe a %{address}.',
};
