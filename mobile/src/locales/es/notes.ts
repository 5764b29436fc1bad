import type { Messages } from '../types';

export const notes: Messages['notes'] = {
  erased: 'Texto eliminado',
  presets: {
    guestStillHere: 'El huésped sigue aquí',
    belongingsLeft: 'Objetos olvidados',
    outOfLinen: 'Falta ropa de cama',
    somethingBroken: 'Hay algo roto',
  },
  photo: {
    openHint: 'Abre la foto a pantalla completa',
    failed: 'No se pudo cargar la foto',
  },
};
