import type { Messages } from '../types';

export const myRooms: Messages['myRooms'] = {
  title: 'Le mie camere',
  stale: 'Non aggiornato, %{date}',
  bedsToGo: { one: 'letto da fare', other: 'letti da fare' },
  roomDone: 'Camera finita',
  doneAt: 'Finita alle %{time}',
  waitForGuest: "Attendi l'ospite",
  bedHint: 'Segna il letto come pulito',
  stayOver: "%{name}: l'ospite si ferma un'altra notte, non c'è niente da pulire.",
  doFirst: {
    title: 'Da fare prima',
    reason: 'In anticipo',
  },
  undo: {
    action: 'Annulla',
    bedCleaned: 'Pulito: %{name}',
    roomCleaned: 'Camera finita: %{name}',
    tooLate: '%{name}: la pulizia è già segnata. Per cambiarla chiedi al responsabile.',
  },
  empty: {
    title: 'Ancora nessuna camera assegnata.',
    message: 'Le vedrai qui appena il responsabile te le assegna.',
  },
  allDone: {
    title: 'Tutto fatto',
    message: {
      one: 'Il tuo letto di oggi è pronto. Grazie!',
      other: 'I tuoi %{count} letti sono pronti. Grazie!',
    },
    onlyStayOvers: "Tutti gli ospiti delle tue camere si fermano un'altra notte.",
  },
  requests: {
    title: 'Le tue richieste',
    pending: 'In attesa di risposta',
    approved: 'Approvata: %{room}',
    rejected: 'Non approvata',
    reason: 'Motivo: %{reason}',
  },
};
