import type { Messages } from '../types';

export const sync: Messages['sync'] = {
  pill: {
    offline: 'Sin conexión',
    offlineWithCount: {
      one: 'Sin conexión, %{count} cambio pendiente',
      other: 'Sin conexión, %{count} cambios pendientes',
    },
    sending: { one: 'Enviando %{count} cambio', other: 'Enviando %{count} cambios' },
    notSaved: { one: '%{count} sin guardar', other: '%{count} sin guardar' },
  },
  notSaved: 'Sin guardar',
  notSavedSubtitle: 'Solo en este teléfono',
  titles: {
    cleaned: {
      one: '%{count} cama marcada como limpia',
      other: '%{count} camas marcadas como limpias',
    },
    changed: { one: '%{count} cama modificada', other: '%{count} camas modificadas' },
    note: 'Nota para %{room}',
    extraTime: '%{minutes} minutos extra para %{room}',
    request: 'Solicitud de habitación extra',
  },
  moreRooms: { one: 'y %{count} habitación más', other: 'y %{count} habitaciones más' },
  reasons: {
    superseded: 'Alguien hizo un cambio más reciente.',
    expired: 'El día ya había terminado. Solo queda en el historial de ese día.',
    bedsForbidden: 'Mientras tanto hubo una reasignación o una eliminación.',
    roomForbidden: 'Mientras tanto, la habitación se reasignó o se eliminó.',
  },
  blocked: 'El servidor sigue fallando con este cambio, y los siguientes quedan en espera.',
  uploading: 'Subiendo la foto, %{percent} %',
  uploadFailed: 'Error al subir – reintentar',
  sendWithoutPhoto: 'Enviar sin foto',
  copyText: 'Copiar texto',
  copied: 'Texto copiado',
  dismiss: 'Quitar',
  dismissAll: 'Quitar todo',
  discard: 'Descartar',
  discardTitle: '¿Quieres descartarlo?',
  discardMessage: '«%{title}» no se enviará.',
  notices: {
    writeRejected: 'Sin guardar: %{subject}. %{reason}',
    sessionEnded: {
      one: 'Se cerró tu sesión. %{count} cambio se queda en este teléfono hasta que vuelvas a entrar.',
      other:
        'Se cerró tu sesión. %{count} cambios se quedan en este teléfono hasta que vuelvas a entrar.',
    },
    dayEnded: 'Esta lista es de un día anterior. Conéctate para cargar la de hoy.',
    storageFailed:
      'El teléfono no tiene espacio. Deja la app abierta hasta que se envíen tus cambios.',
    uploadFailed: 'No se pudo subir la foto. Tu borrador sigue guardado.',
    writeUnreadable: 'No se pudo leer un cambio guardado en este teléfono. Revisa tus camas.',
  },
};
