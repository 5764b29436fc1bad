import type { Messages } from '../types';

export const hostel: Messages['hostel'] = {
  code: {
    title: "Codice dell'ostello",
    hint: 'Il tuo team accede con questo codice.',
    message: 'Il codice Topsheet di %{hostel} è %{code}',
  },
  sharing: {
    copy: 'Copia',
    share: 'Invia',
    copied: 'Copiato',
    copyFailed: 'Copia non riuscita. Prova a inviarlo.',
    shareFailed: 'Invio non riuscito. Prova a copiarlo.',
  },
  buildingHint: 'Aggiungi piani, camere e letti',
  teamHint: 'Crea gli accessi per il personale ai piani',
  maintenance: {
    hint: 'I guasti segnalati dal team',
    paid: 'A pagamento',
    nothingToFix: 'Niente da riparare',
    ticketCount: { one: '%{count} guasto da riparare', other: '%{count} guasti da riparare' },
  },
  history: {
    hint: 'Chi ha pulito ogni letto, giorno per giorno',
    cleanedCount: { one: '%{count} letto pulito oggi', other: '%{count} letti puliti oggi' },
  },
};
