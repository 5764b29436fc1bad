export const team = {
  title: 'Team',
  housekeeperCount: { one: '%{count} housekeeper', other: '%{count} housekeepers' },
  managerCount: { one: '%{count} manager', other: '%{count} managers' },
  groups: { housekeepers: 'Housekeepers', managers: 'Managers', deactivated: 'Deactivated' },
  status: {
    you: '%{name} (you)',
    pending: 'Pending',
    pendingHint: 'Pending: still has a temporary password.',
  },
  empty: {
    title: 'No housekeepers yet',
    message: 'Create a login for each of them. They need no e-mail address.',
    action: 'Add a housekeeper',
  },
  fields: {
    name: 'Name',
    password: 'Temporary password',
    passwordHint: 'They choose their own when they first sign in.',
    newPassword: 'Generate another password',
  },
  add: {
    action: 'Add person',
    title: 'New login',
    submit: 'Create login',
    roleHints: {
      housekeeper: 'Sees only the beds assigned to them.',
      manager: 'Can do everything that you can.',
    },
  },
  handover: {
    title: 'Login for %{name}',
    hint: 'The password is shown only this once.',
    addAnother: 'Add another person',
    greeting: 'Hi %{name}, here is your Topsheet login for %{hostel}.',
    instructions: 'Open the app and choose “%{choice}”.',
  },
  member: {
    rename: 'Rename',
    pending: 'Still has a temporary password. If it is lost, reset it.',
    deactivated: "This login is deactivated, so it can't sign in.",
    ownPassword: 'Change your own password in Settings.',
  },
  reset: {
    action: 'Reset password',
    confirm: 'Set new password',
    message: '%{name} is signed out on every phone, and any sign-in lock is lifted.',
  },
  deactivation: {
    action: 'Deactivate',
    confirm: 'Deactivate login',
    title: 'Deactivate %{name}?',
    message:
      "They are signed out at once and can't sign in. Their history stays, and you can reactivate them at any time.",
    unfinishedBeds: {
      one: '%{count} unfinished bed becomes unassigned.',
      other: '%{count} unfinished beds become unassigned.',
    },
  },
  reactivation: {
    action: 'Reactivate',
    confirm: 'Reactivate login',
    title: 'Reactivate %{name}?',
    message: 'They can sign in again with the password they had.',
  },
};
