import type { Messages } from '../types';

export const history: Messages['history'] = {
  title: 'Storico',
  today: 'Oggi',
  yesterday: 'Ieri',
  pickDay: 'Scegli un giorno',
  previous: {
    day: 'Giorno precedente',
    month: 'Mese precedente',
  },
  next: {
    day: 'Giorno successivo',
    month: 'Mese successivo',
  },
  chartTitle: 'Letti puliti al giorno',
  workTitle: 'Chi ha pulito cosa',
  notesTitle: 'Note',
  extraMinutes: '%{minutes} min extra',
  empty: {
    title: 'Nessuna attività',
    message: 'Qui trovi letti puliti, tempo extra e note. Prova un altro giorno.',
  },
  export: {
    title: 'Esporta',
    pickEnd: "Ora scegli l'ultimo giorno",
    action: {
      one: 'Esporta %{count} giorno in CSV',
      other: 'Esporta %{count} giorni in CSV',
    },
    tooLong: 'Puoi esportare fino a %{maximum} giorni alla volta.',
    presets: {
      lastWeek: 'Ultimi 7 giorni',
      thisMonth: 'Questo mese',
      lastMonth: 'Mese scorso',
    },
  },
};
