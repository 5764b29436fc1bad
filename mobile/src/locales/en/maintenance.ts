export const maintenance = {
  title: 'Maintenance',
  photo: 'Photo, %{location}',
  tabs: {
    open: 'Open',
    inProgress: 'In progress',
    fixed: 'Fixed',
  },
  statuses: {
    open: 'Open',
    inProgress: 'In progress',
    fixed: 'Fixed',
  },
  actions: {
    open: 'Start repair',
    inProgress: 'Mark fixed',
    fixed: 'Reopen',
  },
  moved: {
    open: '%{location}: reopened',
    inProgress: '%{location}: in progress',
    fixed: '%{location}: fixed',
  },
  edit: {
    title: 'Edit ticket',
    description: 'Description',
    placeholder: 'Who is on it, which parts, by when',
  },
  empty: {
    open: {
      title: 'No open tickets',
      message: 'A note marked “Needs maintenance” shows up here.',
    },
    inProgress: {
      title: 'No repairs in progress',
      message: 'Start an open ticket and it moves here.',
    },
    fixed: {
      title: 'Nothing fixed yet',
      message: 'Fixed tickets stay here, and you can reopen them.',
    },
  },
};
