import type { Messages } from '../types';

export const common: Messages['common'] = {
  add: 'Aggiungi',
  back: 'Indietro',
  cancel: 'Annulla',
  close: 'Chiudi',
  delete: 'Elimina',
  done: 'Fatto',
  edit: 'Modifica',
  retry: 'Riprova',
  save: 'Salva',
  search: 'Cerca',
  clearSearch: 'Cancella la ricerca',
  settings: 'Impostazioni',
  loading: 'Caricamento',
  justNow: 'adesso',
  showPassword: 'Mostra la password',
  hidePassword: 'Nascondi la password',
  loadFailed: 'Caricamento non riuscito',
  stale: 'Dati non aggiornati.',
  bedCount: {
    one: '%{count} letto',
    other: '%{count} letti',
  },
  roomCount: {
    one: '%{count} camera',
    other: '%{count} camere',
  },
  discard: {
    question: 'Vuoi scartare quello che hai scritto?',
    confirm: 'Scarta',
    keep: 'Continua',
  },
  tabs: {
    today: 'Oggi',
    live: 'Live',
    requests: 'Richieste',
    inbox: 'Avvisi',
    hostel: 'Ostello',
    labelWithBadge: '%{label}, novità: %{count}',
  },
  roles: {
    manager: 'Responsabile',
    housekeeper: 'Personale ai piani',
  },
  plans: {
    free: 'Gratuito',
    pro: 'Pro',
    proPlus: 'Pro Plus',
  },
  bedStates: {
    stayOver: 'Fermata',
    toClean: 'Da pulire',
    lateCheckout: 'Partenza tardiva',
    earlyCheckin: 'Arrivo anticipato',
  },
  bed: {
    clean: 'Pulito',
    notCleaned: 'Non pulito',
    pendingSync: 'Da inviare',
    moreOptions: 'Altre opzioni',
  },
  room: {
    nothingToClean: 'Niente da pulire',
    progress: 'puliti: %{clean} su %{total}',
  },
  crash: {
    title: 'Qualcosa è andato storto',
    message: 'Il tuo lavoro è salvato su questo telefono. Riavvia per continuare.',
    restart: 'Riavvia',
  },
};
