import type { Messages } from '../types';

export const common: Messages['common'] = {
  add: 'Añadir',
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  delete: 'Eliminar',
  done: 'Listo',
  edit: 'Editar',
  retry: 'Reintentar',
  save: 'Guardar',
  search: 'Buscar',
  clearSearch: 'Borrar la búsqueda',
  settings: 'Ajustes',
  loading: 'Cargando',
  justNow: 'ahora mismo',
  showPassword: 'Mostrar la contraseña',
  hidePassword: 'Ocultar la contraseña',
  loadFailed: 'No se pudo cargar',
  stale: 'Puede que no esté al día.',
  bedCount: {
    one: '%{count} cama',
    other: '%{count} camas',
  },
  roomCount: {
    one: '%{count} habitación',
    other: '%{count} habitaciones',
  },
  discard: {
    question: '¿Descartar lo que has escrito?',
    confirm: 'Descartar',
    keep: 'Seguir',
  },
  tabs: {
    today: 'Hoy',
    live: 'En vivo',
    requests: 'Solicitudes',
    inbox: 'Avisos',
    hostel: 'Hostel',
    labelWithBadge: '%{label}, novedades: %{count}',
  },
  roles: {
    manager: 'Responsable',
    housekeeper: 'Personal de limpieza',
  },
  plans: {
    free: 'Gratuito',
    pro: 'Pro',
    proPlus: 'Pro Plus',
  },
  bedStates: {
    stayOver: 'Se queda',
    toClean: 'Por limpiar',
    lateCheckout: 'Salida tardía',
    earlyCheckin: 'Llegada temprana',
  },
  bed: {
    clean: 'Limpia',
    notCleaned: 'Sin limpiar',
    pendingSync: 'Por enviar',
    moreOptions: 'Más opciones',
  },
  room: {
    nothingToClean: 'Nada que limpiar',
    progress: 'limpias: %{clean} de %{total}',
  },
  crash: {
    title: 'Algo ha fallado',
    message: 'Tu trabajo está guardado en este teléfono. Reinicia para continuar.',
    restart: 'Reiniciar',
  },
};
