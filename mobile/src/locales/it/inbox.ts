import type { Messages } from '../types';

export const inbox: Messages['inbox'] = {
  unreadCount: { one: '%{count} da leggere', other: '%{count} da leggere' },
  allRead: 'Hai letto tutto',
  unread: 'Da leggere',
  markAllRead: 'Segna tutto letto',
  today: 'Oggi',
  yesterday: 'Ieri',
  empty: {
    title: 'Ancora nessun avviso',
    manager: 'Camere finite, note, tempo extra e richieste arrivano qui in tempo reale.',
    housekeeper: 'Qui arrivano le nuove camere e le risposte alle tue richieste.',
  },
  entry: {
    roomCleaned: '%{room}: pulizia finita',
    finishedBy: 'Completata da %{name}',
    note: 'Nota su %{location}',
    maintenance: 'Guasto in %{location}',
    extraTime: '%{minutes} min extra in %{room}',
    requestNew: 'Richiesta di camera extra',
    approved: 'Richiesta approvata',
    roomGiven: '%{name} ti ha assegnato %{room}',
    rejected: 'Richiesta non approvata',
    assigned: { one: 'Nuovo incarico: %{room}', other: 'Nuovo incarico: %{count} camere' },
    unassigned: {
      one: 'Letti di %{room} tolti dalla tua lista',
      other: 'Letti di %{count} camere tolti dalla tua lista',
    },
    quote: '%{name}: %{text}',
    from: 'Da %{name}',
  },
  push: {
    title: 'Notifiche',
    on: 'Attive',
    off: 'Spente',
    offHint: 'Restano gli Avvisi',
    promptTitle: 'Attivare le notifiche?',
    promptMessage: {
      manager: 'Ti avvisiamo quando una camera è pulita o qualcuno ha bisogno di te.',
      housekeeper: 'Ti avvisiamo quando ricevi una nuova camera o una risposta.',
    },
    allow: 'Attiva',
    dismiss: 'Non ora',
  },
};
