import type { Messages } from '../types';

export const sync: Messages['sync'] = {
  pill: {
    offline: 'Offline',
    offlineWithCount: {
      one: 'Offline, %{count} in attesa',
      other: 'Offline, %{count} in attesa',
    },
    sending: { one: 'Invio di %{count} modifica', other: 'Invio di %{count} modifiche' },
    notSaved: { one: '%{count} non salvata', other: '%{count} non salvate' },
  },
  notSaved: 'Non salvato',
  notSavedSubtitle: 'Solo su questo telefono',
  titles: {
    cleaned: { one: '%{count} letto segnato pulito', other: '%{count} letti segnati puliti' },
    changed: { one: '%{count} letto modificato', other: '%{count} letti modificati' },
    note: 'Nota per %{room}',
    extraTime: '%{minutes} minuti extra per %{room}',
    request: 'Richiesta di camera extra',
  },
  moreRooms: { one: 'e %{count} altra camera', other: 'e altre %{count} camere' },
  reasons: {
    superseded: 'Qualcuno ha fatto una modifica più recente.',
    expired: 'La giornata era finita. Resta solo nello storico di quel giorno.',
    bedsForbidden: "Nel frattempo c'è stata una riassegnazione o un'eliminazione.",
    roomForbidden: 'Nel frattempo la camera è stata riassegnata o eliminata.',
  },
  blocked:
    'Il server continua a dare errore su questa modifica, e le successive restano in attesa.',
  uploading: 'Caricamento della foto, %{percent}%',
  uploadFailed: 'Invio fallito – riprova',
  sendWithoutPhoto: 'Invia senza foto',
  copyText: 'Copia testo',
  copied: 'Testo copiato',
  dismiss: 'Rimuovi',
  dismissAll: 'Rimuovi tutto',
  discard: 'Scarta',
  discardTitle: 'Vuoi scartare?',
  discardMessage: "L'invio di «%{title}» sarà annullato.",
  notices: {
    writeRejected: 'Non salvato: %{subject}. %{reason}',
    sessionEnded: {
      one: 'La sessione è terminata. %{count} modifica resta su questo telefono finché non accedi di nuovo.',
      other:
        'La sessione è terminata. %{count} modifiche restano su questo telefono finché non accedi di nuovo.',
    },
    dayEnded: 'Questo elenco è di un giorno precedente. Connettiti per caricare quello di oggi.',
    storageFailed:
      "La memoria del telefono è piena. Tieni aperta l'app finché le modifiche non sono inviate.",
    uploadFailed: 'Impossibile caricare la foto. La bozza è stata conservata.',
    writeUnreadable:
      'Una modifica salvata su questo telefono è illeggibile. Controlla i tuoi letti.',
  },
};
