import type { Messages } from '../types';

export const auth: Messages['auth'] = {
  signIn: 'Iniciar sesión',
  email: 'Correo electrónico',
  password: 'Contraseña',
  newPassword: 'Contraseña nueva',
  passwordHint: 'Al menos %{limit} caracteres.',
  lockedUntil: 'Demasiados intentos fallidos. Inténtalo de nuevo a las %{time}.',
  welcome: {
    tagline: 'Cada cama de tu hostel,\nlista a tiempo.',
    roomName: 'Dormitorio 2',
    manager: 'Gestiono un hostel',
    housekeeper: 'Soy del personal de limpieza',
  },
  manager: {
    subtitle: 'Para responsables de hostel',
    notRecognised: 'Correo o contraseña no reconocidos.',
    forgotPassword: '¿Has olvidado la contraseña?',
    newHere: '¿Primera vez en Topsheet?',
  },
  signUp: {
    title: 'Crea tu hostel',
    subtitle: 'Empieza con el plan gratuito',
    hostelName: 'Nombre del hostel',
    displayName: 'Tu nombre',
    submit: 'Crear hostel',
  },
  housekeeper: {
    subtitle: 'Para el personal de limpieza',
    code: 'Código del hostel',
    codeHint: '6 letras y números. Pídeselo a tu responsable.',
    username: 'Usuario',
    passwordHint: '¿La has olvidado? Tu responsable puede darte otra.',
  },
  recent: {
    title: '¿Quién trabaja?',
    remove: 'Quitar a %{name} de este teléfono',
    waiting: {
      one: '%{count} cambio pendiente',
      other: '%{count} cambios pendientes',
    },
  },
  change: {
    title: 'Elige tu contraseña',
    message: 'La contraseña que te dieron es temporal. Elige una que solo sepas tú.',
    temporaryPassword: 'Contraseña temporal',
    submit: 'Guardar contraseña',
  },
  forgot: {
    title: 'Restablecer contraseña',
    message: 'Introduce el correo con el que inicias sesión y te enviaremos un código.',
    submit: 'Enviar código',
  },
  reset: {
    title: 'Revisa tu correo',
    message:
      'Si esta dirección tiene una cuenta, el código está en camino. Vale durante 15 minutos.',
    code: 'Código de %{length} dígitos',
    resend: 'Enviar otro código',
    resent: 'Hay un código nuevo en camino.',
  },
};
