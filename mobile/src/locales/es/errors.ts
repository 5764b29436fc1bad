import type { Messages } from '../types';

export const errors: Messages['errors'] = {
  unknown: 'Algo ha fallado. Inténtalo de nuevo.',
  codes: {
    network_error: 'No hay conexión con el servidor. Comprueba tu conexión e inténtalo de nuevo.',
  },
  fields: {
    required: 'Rellena este campo.',
    invalid: 'Revisa este valor.',
    tooShort: 'Usa al menos %{limit} caracteres.',
    tooLong: 'Usa como máximo %{limit} caracteres.',
    tooSmall: 'Introduce %{limit} o más.',
    tooLarge: 'Introduce %{limit} o menos.',
    email: 'Introduce un correo, como nombre@example.com.',
    username: 'Usa de 3 a 20 letras (a–z), números, puntos o guiones bajos.',
  },
};
