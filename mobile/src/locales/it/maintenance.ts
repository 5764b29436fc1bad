import type { Messages } from '../types';

export const maintenance: Messages['maintenance'] = {
  title: 'Manutenzione',
  photo: 'Foto, %{location}',
  tabs: {
    open: 'Aperti',
    inProgress: 'In corso',
    fixed: 'Riparati',
  },
  statuses: {
    open: 'Aperto',
    inProgress: 'In corso',
    fixed: 'Riparato',
  },
  actions: {
    open: 'Inizia i lavori',
    inProgress: 'Segna riparato',
    fixed: 'Riapri',
  },
  moved: {
    open: '%{location}: riaperto',
    inProgress: '%{location}: in corso',
    fixed: '%{location}: riparato',
  },
  edit: {
    title: 'Modifica guasto',
    description: 'Descrizione',
    placeholder: 'Chi se ne occupa, quali ricambi, entro quando',
  },
  empty: {
    open: {
      title: 'Nessun guasto aperto',
      message: 'Le note con «Serve manutenzione» compaiono qui.',
    },
    inProgress: {
      title: 'Nessuna riparazione in corso',
      message: 'Inizia i lavori su un guasto aperto e lo trovi qui.',
    },
    fixed: {
      title: 'Ancora nessuna riparazione',
      message: 'I guasti riparati restano qui e puoi riaprirli.',
    },
  },
};
