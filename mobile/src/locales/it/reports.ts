import type { Messages } from '../types';

export const reports: Messages['reports'] = {
  note: {
    title: 'Aggiungi nota',
    roomAndBed: '%{room}, letto %{bed}',
    text: 'Dettagli',
    textPlaceholder: 'Cosa deve sapere il team?',
    textRequired: 'Scegli una delle note qui sopra o scrivine una.',
    bed: 'Letto',
    wholeRoom: 'Tutta la camera',
    maintenance: 'Serve manutenzione',
    submit: 'Invia nota',
    saved: 'Nota aggiunta: %{room}',
  },
  extraTime: {
    open: 'Segna tempo extra',
    title: 'Tempo extra',
    unit: 'minuti',
    minutes: '%{minutes} min',
    decrease: '%{minutes} minuti in meno',
    increase: '%{minutes} minuti in più',
    reason: 'Motivo (facoltativo)',
    reasonPlaceholder: 'Cosa richiede più tempo?',
    submit: 'Segna %{minutes} min',
    saved: '%{room}: segnati %{minutes} min',
  },
  request: {
    open: 'Chiedi una camera',
    title: 'Camera extra',
    subtitle: 'La camera la sceglie il responsabile.',
    message: 'Messaggio (facoltativo)',
    messagePlaceholder: "Per esempio: ho tempo per un'altra",
    submit: 'Invia richiesta',
    saved: 'Richiesta aggiunta. Troverai la risposta in «Le tue richieste».',
  },
  photo: {
    label: 'Foto (facoltativa)',
    take: 'Scatta foto',
    choose: 'Scegli foto',
    preview: 'Foto allegata',
    remove: 'Rimuovi la foto',
    cameraUnavailable:
      'Topsheet non può usare la fotocamera. Scegli una foto, oppure consenti la fotocamera nelle impostazioni del telefono.',
    libraryUnavailable:
      "Topsheet non può aprire le tue foto. Scattane una, oppure consenti l'accesso alle foto nelle impostazioni del telefono.",
    openSettings: 'Apri le impostazioni',
  },
  camera: {
    title: 'Fotocamera',
    shutter: 'Scatta',
    lightOn: 'Accendi la luce',
    lightOff: 'Spegni la luce',
    retake: 'Rifai',
    use: 'Usa foto',
    failed: 'La foto non è stata scattata. Riprova.',
  },
};
