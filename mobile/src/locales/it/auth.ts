import type { Messages } from '../types';

export const auth: Messages['auth'] = {
  signIn: 'Accedi',
  email: 'E-mail',
  password: 'Password',
  newPassword: 'Nuova password',
  passwordHint: 'Almeno %{limit} caratteri.',
  lockedUntil: 'Troppi tentativi errati. Riprova alle %{time}.',
  welcome: {
    tagline: 'Ogni letto del tuo ostello,\npronto in orario.',
    roomName: 'Camerata 2',
    manager: 'Gestisco un ostello',
    housekeeper: 'Sono del personale ai piani',
  },
  manager: {
    subtitle: 'Per chi gestisce un ostello',
    notRecognised: 'E-mail o password non riconosciute.',
    forgotPassword: 'Password dimenticata?',
    newHere: 'Prima volta su Topsheet?',
  },
  signUp: {
    title: 'Crea il tuo ostello',
    subtitle: 'Inizia con il piano gratuito',
    hostelName: "Nome dell'ostello",
    displayName: 'Il tuo nome',
    submit: 'Crea ostello',
  },
  housekeeper: {
    subtitle: 'Per il personale ai piani',
    code: "Codice dell'ostello",
    codeHint: '6 lettere e cifre: chiedile al responsabile.',
    username: 'Nome utente',
    passwordHint: 'Dimenticata? Il responsabile può dartene una nuova.',
  },
  recent: {
    title: 'Chi è di turno?',
    remove: 'Rimuovi %{name} da questo telefono',
    waiting: {
      one: '%{count} modifica in attesa',
      other: '%{count} modifiche in attesa',
    },
  },
  change: {
    title: 'Scegli la tua password',
    message: 'La password che hai ricevuto è temporanea. Scegline una che conosci solo tu.',
    temporaryPassword: 'Password temporanea',
    submit: 'Salva password',
  },
  forgot: {
    title: 'Reimposta password',
    message: "Inserisci l'e-mail con cui accedi: ti invieremo un codice.",
    submit: 'Invia codice',
  },
  reset: {
    title: "Controlla l'e-mail",
    message: 'Se questo indirizzo ha un account, il codice è in arrivo. Vale per 15 minuti.',
    code: 'Codice di %{length} cifre',
    resend: 'Invia un nuovo codice',
    resent: 'Un nuovo codice è in arrivo.',
  },
};
