import type { Messages } from '../types';

export const team: Messages['team'] = {
  title: 'Team',
  housekeeperCount: { one: '%{count} addetto', other: '%{count} addetti' },
  managerCount: { one: '%{count} responsabile', other: '%{count} responsabili' },
  groups: {
    housekeepers: 'Personale ai piani',
    managers: 'Responsabili',
    deactivated: 'Accessi disattivati',
  },
  status: {
    you: '%{name} (tu)',
    pending: 'In attesa',
    pendingHint: 'In attesa: ha ancora una password temporanea.',
  },
  empty: {
    title: 'Ancora nessuno ai piani',
    message: 'Crea un accesso per ogni persona. Non serve un indirizzo e-mail.',
    action: 'Aggiungi personale',
  },
  fields: {
    name: 'Nome',
    password: 'Password temporanea',
    passwordHint: 'Sceglierà la sua al primo accesso.',
    newPassword: "Genera un'altra password",
  },
  add: {
    action: 'Aggiungi persona',
    title: 'Nuovo accesso',
    submit: 'Crea accesso',
    roleHints: {
      housekeeper: 'Vede solo i letti che ha in carico.',
      manager: 'Può fare tutto quello che fai tu.',
    },
  },
  handover: {
    title: 'Accesso di %{name}',
    hint: 'La password è visibile solo adesso.',
    addAnother: "Aggiungi un'altra persona",
    greeting: 'Ciao %{name}, ecco il tuo accesso Topsheet per %{hostel}.',
    instructions: "Apri l'app e scegli «%{choice}».",
  },
  member: {
    rename: 'Rinomina',
    pending: "Ha ancora una password temporanea. Se l'ha persa, reimpostala.",
    deactivated: 'Questo accesso è disattivato e non può essere usato.',
    ownPassword: 'Cambia la tua password nelle Impostazioni.',
  },
  reset: {
    action: 'Reimposta password',
    confirm: 'Imposta la nuova password',
    message: "%{name} esce da tutti i telefoni e l'eventuale blocco dell'accesso viene tolto.",
  },
  deactivation: {
    action: 'Disattiva',
    confirm: 'Disattiva accesso',
    title: 'Disattivare %{name}?',
    message:
      "Esce subito dall'app e non può più accedere. Il suo storico resta e puoi riattivare l'accesso quando vuoi.",
    unfinishedBeds: {
      one: '%{count} letto da finire torna da assegnare.',
      other: '%{count} letti da finire tornano da assegnare.',
    },
  },
  reactivation: {
    action: 'Riattiva',
    confirm: 'Riattiva accesso',
    title: 'Riattivare %{name}?',
    message: 'Potrà accedere di nuovo con la password che aveva.',
  },
};
