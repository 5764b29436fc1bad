import type { Messages } from '../types';

export const notes: Messages['notes'] = {
  erased: 'Testo eliminato',
  presets: {
    guestStillHere: 'Ospite in camera',
    belongingsLeft: 'Oggetti dimenticati',
    outOfLinen: 'Biancheria finita',
    somethingBroken: 'Qualcosa è rotto',
  },
  photo: {
    openHint: 'Apre la foto a schermo intero',
    failed: 'Impossibile caricare la foto',
  },
};
