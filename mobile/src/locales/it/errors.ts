import type { Messages } from '../types';

export const errors: Messages['errors'] = {
  unknown: 'Qualcosa è andato storto. Riprova.',
  codes: {
    network_error: 'Il server non risponde. Controlla la connessione e riprova.',
  },
  fields: {
    required: 'Compila questo campo.',
    invalid: 'Controlla questo valore.',
    tooShort: 'Usa almeno %{limit} caratteri.',
    tooLong: 'Usa al massimo %{limit} caratteri.',
    tooSmall: 'Inserisci almeno %{limit}.',
    tooLarge: 'Inserisci al massimo %{limit}.',
    email: 'Inserisci un indirizzo e-mail, come nome@example.com.',
    username: 'Usa da 3 a 20 lettere (a–z), cifre, punti o trattini bassi.',
  },
};
