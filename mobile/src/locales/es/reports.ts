import type { Messages } from '../types';

export const reports: Messages['reports'] = {
  note: {
    title: 'Añadir nota',
    roomAndBed: '%{room}, cama %{bed}',
    text: 'Detalles',
    textPlaceholder: '¿Qué debe saber el equipo?',
    textRequired: 'Elige una de las notas de arriba o escribe la tuya.',
    bed: 'Cama',
    wholeRoom: 'Toda la habitación',
    maintenance: 'Necesita mantenimiento',
    submit: 'Enviar nota',
    saved: 'Nota añadida: %{room}',
  },
  extraTime: {
    open: 'Anotar tiempo extra',
    title: 'Tiempo extra',
    unit: 'minutos',
    minutes: '%{minutes} min',
    decrease: '%{minutes} minutos menos',
    increase: '%{minutes} minutos más',
    reason: 'Motivo (opcional)',
    reasonPlaceholder: '¿Qué lleva más tiempo?',
    submit: 'Anotar %{minutes} min',
    saved: '%{room}: %{minutes} min anotados',
  },
  request: {
    open: 'Pedir otra habitación',
    title: 'Habitación extra',
    subtitle: 'El responsable elige la habitación.',
    message: 'Mensaje (opcional)',
    messagePlaceholder: 'Por ejemplo: tengo tiempo para otra',
    submit: 'Enviar solicitud',
    saved: 'Solicitud añadida. Verás la respuesta en «Tus solicitudes».',
  },
  photo: {
    label: 'Foto (opcional)',
    take: 'Hacer foto',
    choose: 'Elegir foto',
    preview: 'Foto adjunta',
    remove: 'Quitar la foto',
    cameraUnavailable:
      'Topsheet no puede usar la cámara. Elige una foto o permite la cámara en los ajustes del teléfono.',
    libraryUnavailable:
      'Topsheet no puede abrir tus fotos. Haz una foto o permite las fotos en los ajustes del teléfono.',
    openSettings: 'Abrir los ajustes',
  },
  camera: {
    title: 'Cámara',
    shutter: 'Disparar',
    lightOn: 'Encender la luz',
    lightOff: 'Apagar la luz',
    retake: 'Repetir',
    use: 'Usar foto',
    failed: 'No se pudo hacer la foto. Inténtalo de nuevo.',
  },
};
