import type { Messages } from '../types';

export const upgrade: Messages['upgrade'] = {
  liveBoard: {
    title: 'Il Quadro live è incluso nei piani a pagamento',
    benefit: "Camere e personale in un colpo d'occhio, anche a schermo intero in reception.",
  },
  maintenance: {
    title: 'La Manutenzione è inclusa nei piani a pagamento',
    benefit: 'Segui ogni guasto fino alla riparazione, anche quelli già segnalati.',
  },
  instructions:
    "Il tuo ostello ha il piano gratuito. Per cambiarlo, invia il codice dell'ostello %{code} a",
  action: "Chiedi l'upgrade",
  mailSubject: 'Piano a pagamento per %{name} (%{code})',
  noMailApp: 'Nessuna app di posta disponibile. Scrivi a %{address}.',
};
