import type { Messages } from '../types';

export const assign: Messages['assign'] = {
  title: 'Assegna',
  chooseBeds: 'Scegli camere o letti',
  assignBeds: {
    one: 'Assegna %{count} letto',
    other: 'Assegna %{count} letti',
  },
  toCleanCount: '%{count} da pulire',
  choosePerson: 'Scegli una persona',
  assignTo: 'Assegna a %{name}',
  heldBy: 'Assegnato a %{name}',
  instructions: 'Istruzioni (facoltative)',
  instructionsPlaceholder: 'Qualcosa di particolare?',
  takeFrom: 'Ora è di %{name}: %{beds}. Avviseremo entrambi.',
  unassign: 'Togli assegnazione',
  assigned: {
    one: '%{count} letto assegnato a %{name}',
    other: '%{count} letti assegnati a %{name}',
  },
  unassigned: {
    one: '%{count} letto non più assegnato',
    other: '%{count} letti non più assegnati',
  },
  load: {
    none: 'Ancora nessun letto',
    done: {
      one: '%{count} letto fatto',
      other: 'Tutti i %{count} letti fatti',
    },
    left: {
      one: '%{count} letto da fare',
      other: '%{count} letti da fare',
    },
  },
  noTeam: {
    title: 'Ancora nessuno ai piani',
    message: 'Crea un accesso per ogni persona, poi assegna le camere.',
    action: 'Aggiungi il team',
  },
  split: {
    title: 'Dividi in parti uguali',
    teaser: {
      one: 'Dai %{count} letto da assegnare a chi ne ha meno',
      other: 'Dividi %{count} letti tra chi è di turno',
    },
    hint: 'Spunta chi è di turno. Tocca una camera per spostarla.',
    chooseShift: 'Spunta chi è di turno',
    offShift: 'Non di turno',
    held: 'Già assegnati: %{count}',
    moveRoom: 'Sposta %{room}',
    moveTo: {
      one: 'Chi prende questo letto?',
      other: 'Chi prende questi %{count} letti?',
    },
    saved: {
      one: '%{count} letto assegnato',
      other: '%{count} letti assegnati',
    },
    skipped: {
      one: 'Salvato, tranne %{count} letto assegnato o eliminato da un altro telefono.',
      other: 'Salvato, tranne %{count} letti assegnati o eliminati da un altro telefono.',
    },
  },
};
