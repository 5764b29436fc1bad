export const settings = {
  language: 'Language',
  followHostel: 'Same as the hostel',
  changeName: 'Change name',
  name: 'Your name',
  password: {
    title: 'Change password',
    current: 'Current password',
    message: 'Your other phones will be signed out.',
    changed: 'Password changed',
  },
  hostel: {
    title: 'Hostel',
    nameRow: 'Name',
    rename: 'Rename hostel',
    code: 'Code',
    codeCopied: 'Hostel code copied',
    plan: 'Plan',
    defaultLanguage: 'Team language',
    defaultLanguageHint: "For those who haven't chosen one.",
  },
  timeZone: {
    title: 'Time zone',
    hint: 'Beds reset at midnight in this zone. A change applies from the next reset.',
    submit: 'Use %{city} time',
    search: 'Search for a city',
    noMatch: 'No city found',
    noMatchHint: 'Try the nearest large city.',
  },
  privacy: {
    title: 'Privacy',
    policy: 'What Topsheet stores',
    footnote: 'No ads and no tracking.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out now?',
    confirm: 'Sign out anyway',
    waiting: {
      one: "%{count} change hasn't been sent yet. It stays on this phone and is sent when you next sign in here.",
      other:
        "%{count} changes haven't been sent yet. They stay on this phone and are sent when you next sign in here.",
    },
  },
  deletion: {
    codeLabel: 'Type the hostel code, %{code}, to confirm',
    manager: {
      title: 'Delete hostel data',
      message:
        'Everything in %{hostel} will be erased after 14 days: rooms, logins, notes, photos and history. Any manager can cancel until then.',
      confirm: 'Request deletion',
    },
    housekeeper: {
      title: 'Delete my data',
      message:
        "Your login at %{hostel} ends now, and your name, photos and everything you wrote will be erased. This can't be undone.",
      confirm: 'Delete for good',
    },
    scheduled: 'All data of this hostel will be erased on %{date}.',
    cancel: 'Cancel deletion',
    cancelled: 'Deletion cancelled',
  },
  version: 'Topsheet %{version}',
};
