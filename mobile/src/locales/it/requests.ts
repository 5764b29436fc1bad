import type { Messages } from '../types';

export const requests: Messages['requests'] = {
  waitingCount: { one: '%{count} in attesa di risposta', other: '%{count} in attesa di risposta' },
  noMessage: 'Chiede una camera extra.',
  photoOf: 'Foto di %{name}',
  approve: 'Approva',
  reject: 'Rifiuta',
  approveRequestOf: 'Approva la richiesta di %{name}',
  rejectRequestOf: 'Rifiuta la richiesta di %{name}',
  noLongerListed: 'Questa richiesta ha già avuto risposta e non è più in elenco.',
  detailsTitle: 'Richiesta',
  answered: 'Risposte recenti',
  empty: {
    title: 'Nessuna richiesta in attesa',
    message: 'Quando qualcuno chiede una camera extra, rispondi da qui.',
  },
  outcome: {
    approved: 'Approvata: %{room}',
    rejected: 'Rifiutata',
    rejectedWithReason: 'Rifiutata: %{reason}',
    answeredBy: 'Risposta di %{name}, %{time}',
  },
  picker: {
    title: 'Scegli la camera',
    subtitle: '%{name} riceve subito la camera che tocchi.',
    search: 'Cerca una camera',
    unassigned: 'Da assegnare',
    assigned: 'Assegnate ad altri',
    finished: 'Niente da pulire',
    reassignHint: "Si sposta tutta la camera e chi ce l'ha ora riceve un avviso.",
    moreRooms: {
      one: 'Cerca per trovarne ancora %{count}.',
      other: 'Cerca per trovarne altre %{count}.',
    },
    noMatch: 'Nessuna camera trovata',
    noRooms: "Nessun'altra camera da assegnare",
    noRoomsHint: 'Aggiungi una camera da Ostello oppure rifiuta la richiesta.',
    saved: '%{room} assegnata a %{name}',
  },
  rejection: {
    title: 'Rifiuta richiesta',
    subtitle: '%{name} vedrà la tua risposta.',
    reason: 'Motivo (facoltativo)',
    saved: 'Richiesta rifiutata',
  },
};
