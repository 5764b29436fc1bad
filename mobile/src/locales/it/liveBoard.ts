import type { Messages } from '../types';

export const liveBoard: Messages['liveBoard'] = {
  title: 'Quadro live',
  summary: {
    one: 'Letti puliti: %{clean} su %{count}',
    other: 'Letti puliti: %{clean} su %{count}',
  },
  enterFullScreen: 'Schermo intero',
  exitFullScreen: 'Esci dallo schermo intero',
  connectionLost: 'Offline, non aggiornato.',
  earlierDay: 'Non aggiornato. Questo è il quadro di %{day}.',
  ticketCount: {
    one: '%{count} guasto da riparare',
    other: '%{count} guasti da riparare',
  },
  statuses: {
    notStarted: 'non iniziata',
    inProgress: 'in corso',
    done: 'finita',
    nothingToClean: 'niente da pulire',
  },
  team: {
    title: 'Team',
    empty: 'Oggi nessuno ha ancora camere assegnate.',
    unassignedCount: {
      one: '%{count} letto da assegnare',
      other: '%{count} letti da assegnare',
    },
  },
};
