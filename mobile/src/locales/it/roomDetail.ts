import type { Messages } from '../types';

export const roomDetail: Messages['roomDetail'] = {
  title: 'Camera',
  showAllBeds: 'Mostra tutti i %{total} letti',
  assign: 'Assegna',
  reassign: 'Riassegna',
  assignedTo: 'Assegnata a',
  nobody: 'Ancora nessuno',
  minutesToday: '%{minutes} min oggi',
  archived: 'Questa camera è stata eliminata. Puoi ancora leggerne le note.',
  notes: {
    title: 'Note',
    empty: 'Ancora nessuna nota',
    failed: 'Impossibile caricare le note.',
    bed: 'Letto %{label}',
  },
  notHeld: {
    title: 'Questa camera non è più nella tua lista',
    message: 'Il responsabile ha cambiato le assegnazioni. I letti che hai pulito restano validi.',
    action: 'Torna alle mie camere',
  },
};
