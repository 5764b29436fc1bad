export const hostel = {
  code: {
    title: 'Hostel code',
    hint: 'Your team signs in with this code.',
    message: 'The Topsheet hostel code for %{hostel} is %{code}',
  },
  sharing: {
    copy: 'Copy',
    share: 'Share',
    copied: 'Copied',
    copyFailed: "Couldn't copy. Try sharing instead.",
    shareFailed: "Couldn't share. Try copying instead.",
  },
  buildingHint: 'Add your floors, rooms and beds',
  teamHint: 'Create logins for your housekeepers',
  maintenance: {
    hint: 'Repairs that your team reports',
    paid: 'Paid plans',
    nothingToFix: 'Nothing to fix',
    ticketCount: { one: '%{count} ticket to fix', other: '%{count} tickets to fix' },
  },
  history: {
    hint: 'Who cleaned which bed, day by day',
    cleanedCount: { one: '%{count} bed cleaned today', other: '%{count} beds cleaned today' },
  },
};
