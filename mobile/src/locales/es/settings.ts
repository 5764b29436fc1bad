import type { Messages } from '../types';

export const settings: Messages['settings'] = {
  language: 'Idioma',
  followHostel: 'Igual que el hostel',
  changeName: 'Cambiar nombre',
  name: 'Tu nombre',
  password: {
    title: 'Cambiar contraseña',
    current: 'Contraseña actual',
    message: 'Se cerrará la sesión en tus otros teléfonos.',
    changed: 'Contraseña cambiada',
  },
  hostel: {
    title: 'Hostel',
    nameRow: 'Nombre',
    rename: 'Renombrar hostel',
    code: 'Código',
    codeCopied: 'Código del hostel copiado',
    plan: 'Plan',
    defaultLanguage: 'Idioma del equipo',
    defaultLanguageHint: 'Para quien no haya elegido el suyo.',
  },
  timeZone: {
    title: 'Zona horaria',
    hint: 'Las camas se reinician a medianoche en esta zona. El cambio se aplica desde el próximo reinicio.',
    submit: 'Usar %{city}',
    search: 'Busca una ciudad',
    noMatch: 'No se encontró la ciudad',
    noMatchHint: 'Prueba con la gran ciudad más cercana.',
  },
  privacy: {
    title: 'Privacidad',
    policy: 'Qué guarda Topsheet',
    footnote: 'Sin anuncios ni seguimiento.',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión ahora?',
    confirm: 'Cerrar sesión igualmente',
    waiting: {
      one: '%{count} cambio aún no se ha enviado. Se queda en este teléfono y se enviará cuando vuelvas a iniciar sesión aquí.',
      other:
        '%{count} cambios aún no se han enviado. Se quedan en este teléfono y se enviarán cuando vuelvas a iniciar sesión aquí.',
    },
  },
  deletion: {
    codeLabel: 'Escribe el código del hostel, %{code}, para confirmar',
    manager: {
      title: 'Eliminar datos del hostel',
      message:
        'Todos los datos de %{hostel} se borrarán a los 14 días: habitaciones, accesos, notas, fotos e historial. Hasta entonces, cualquier responsable puede cancelarlo.',
      confirm: 'Solicitar la eliminación',
    },
    housekeeper: {
      title: 'Eliminar mis datos',
      message:
        'Tu acceso a %{hostel} termina ahora, y se borrarán tu nombre, tus fotos y todo lo que has escrito. No se puede deshacer.',
      confirm: 'Eliminar definitivamente',
    },
    scheduled: 'Todos los datos de este hostel se borrarán el %{date}.',
    cancel: 'Cancelar la eliminación',
    cancelled: 'Eliminación cancelada',
  },
  version: 'Topsheet %{version}',
};
