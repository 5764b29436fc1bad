import type { Messages } from '../types';

export const settings: Messages['settings'] = {
  language: 'Lingua',
  followHostel: "Come l'ostello",
  changeName: 'Cambia nome',
  name: 'Il tuo nome',
  password: {
    title: 'Cambia password',
    current: 'Password attuale',
    message: 'Gli altri tuoi telefoni verranno disconnessi.',
    changed: 'Password cambiata',
  },
  hostel: {
    title: 'Ostello',
    nameRow: 'Nome',
    rename: "Rinomina l'ostello",
    code: 'Codice',
    codeCopied: "Codice dell'ostello copiato",
    plan: 'Piano tariffario',
    defaultLanguage: 'Lingua del team',
    defaultLanguageHint: 'Per chi non ne ha scelta una.',
  },
  timeZone: {
    title: 'Fuso orario',
    hint: 'I letti si azzerano a mezzanotte in questo fuso. La modifica vale dal prossimo azzeramento.',
    submit: 'Imposta %{city}',
    search: 'Cerca una città',
    noMatch: 'Nessuna città trovata',
    noMatchHint: 'Prova la grande città più vicina.',
  },
  privacy: {
    title: 'Privacy',
    policy: 'Dati conservati',
    footnote: 'Nessuna pubblicità e nessun tracciamento.',
  },
  signOut: {
    action: 'Esci',
    title: 'Vuoi uscire adesso?',
    confirm: 'Esci comunque',
    waiting: {
      one: '%{count} modifica non è ancora stata inviata. Resta su questo telefono e partirà al tuo prossimo accesso da qui.',
      other:
        '%{count} modifiche non sono ancora state inviate. Restano su questo telefono e partiranno al tuo prossimo accesso da qui.',
    },
  },
  deletion: {
    codeLabel: "Scrivi il codice dell'ostello, %{code}, per confermare",
    manager: {
      title: "Elimina i dati dell'ostello",
      message:
        'Tutti i dati di %{hostel} verranno cancellati dopo 14 giorni: camere, accessi, note, foto e storico. Fino ad allora ogni responsabile può annullare.',
      confirm: "Richiedi l'eliminazione",
    },
    housekeeper: {
      title: 'Elimina i miei dati',
      message:
        'Il tuo accesso a %{hostel} termina subito. Il tuo nome, le foto e tutto ciò che hai scritto verranno cancellati. Non si può annullare.',
      confirm: 'Elimina definitivamente',
    },
    scheduled: 'Tutti i dati di questo ostello verranno cancellati in data %{date}.',
    cancel: "Annulla l'eliminazione",
    cancelled: 'Eliminazione annullata',
  },
  version: 'Topsheet %{version}',
};
