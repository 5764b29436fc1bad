import type { Messages } from '../types';

export const today: Messages['today'] = {
  title: 'Oggi',
  select: 'Seleziona letti',
  searchPlaceholder: 'Camera o letto',
  stale: 'Non aggiornato',
  earlierDay: 'Questo è un giorno passato. Connettiti per vedere oggi e fare modifiche.',
  noRooms: {
    title: 'Ancora nessuna camera',
    message: 'Aggiungi piani, camere e letti: li troverai qui ogni mattina.',
    action: "Configura l'edificio",
  },
  summary: {
    total: {
      one: '/ %{count} letto',
      other: '/ %{count} letti',
    },
    earlyCheckins: {
      one: '%{count} arrivo anticipato da pulire',
      other: '%{count} arrivi anticipati da pulire',
    },
    unassigned: {
      one: '%{count} letto da assegnare',
      other: '%{count} letti da assegnare',
    },
    allAssigned: {
      one: 'Manca %{count} letto, già assegnato',
      other: 'Mancano %{count} letti, tutti assegnati',
    },
    allClean: 'Tutti i letti sono pronti',
  },
  filters: {
    all: 'Tutti',
    toDo: 'Da fare %{count}',
    unassigned: 'Da assegnare %{count}',
    ready: 'Pronti %{count}',
  },
  noMatch: {
    search: 'Nessuna camera o letto per «%{query}»',
    toDo: 'Non resta niente da pulire',
    unassigned: 'Tutti i letti da pulire sono assegnati',
    ready: 'Nessun letto è ancora pronto',
    showAll: 'Mostra tutti i letti',
  },
  room: {
    unassigned: 'Da assegnare',
    unassignedCount: '%{count} da assegnare',
    noBeds: 'Ancora nessun letto',
    notes: {
      one: '%{count} nota',
      other: '%{count} note',
    },
    extraTime: '%{minutes} min extra',
  },
  bed: {
    hint: 'Passa allo stato successivo',
    nights: {
      one: '%{count} notte',
      other: '%{count} notti',
    },
    cleanedBy: 'Pulito da %{name} alle %{time}',
    unused: 'Non ci ha dormito nessuno',
  },
  beds: {
    inRoom: '%{beds} in %{room}',
    pair: '%{first} e %{last}',
    moreRooms: {
      one: '%{count} altra camera',
      other: 'altre %{count} camere',
    },
  },
  actions: {
    markClean: 'Segna pulito',
    markCleanDetail: "L'hai pulito tu",
    alreadyClean: 'Già pulito',
    cleanAgain: 'Pulisci di nuovo',
    cleanAgainDetail: 'Torna tra i letti da fare',
  },
  alreadyClean: {
    title: {
      one: 'Questo letto è davvero pulito?',
      other: 'Questi %{count} letti sono davvero puliti?',
    },
    message: {
      one: 'Ieri sera era una fermata o non era pulito. Risulterà pronto e nessuno lo pulirà.',
      other: 'Ieri sera erano fermate o non erano puliti. Risulteranno pronti e nessuno li pulirà.',
    },
    confirm: {
      one: 'Sì, è pulito',
      other: 'Sì, sono puliti',
    },
  },
  selection: {
    count: {
      one: '%{count} selezionato',
      other: '%{count} selezionati',
    },
    hint: 'Tocca letti o camere intere',
    all: 'Seleziona tutti',
    none: 'Deseleziona',
    floor: '%{action}: %{floor}',
  },
  checkOuts: {
    title: 'Segna partenze',
    hint: 'I letti non toccati diventano fermate',
    checkOut: 'Partenza',
    empty: 'Vuoto',
    save: 'Salva %{totals}',
    checkOutCount: {
      one: '%{count} partenza',
      other: '%{count} partenze',
    },
    emptyCount: {
      one: '%{count} vuoto',
      other: '%{count} vuoti',
    },
    stayOverCount: {
      one: '%{count} fermata',
      other: '%{count} fermate',
    },
    cleaned: '%{label} è stato pulito oggi, quindi resta pulito.',
    discardTitle: 'Uscire senza salvare?',
    discardMessage: {
      one: 'Hai segnato %{count} letto. La modifica andrà persa.',
      other: 'Hai segnato %{count} letti. Le modifiche andranno perse.',
    },
  },
};
