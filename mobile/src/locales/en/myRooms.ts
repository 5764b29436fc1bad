export const myRooms = {
  title: 'My rooms',
  stale: 'Not up to date, %{date}',
  bedsToGo: { one: 'bed to go', other: 'beds to go' },
  roomDone: 'Room done',
  doneAt: 'Done at %{time}',
  waitForGuest: 'Wait for guest',
  bedHint: 'Marks the bed clean',
  stayOver: '%{name}: the guest is staying another night, so there is nothing to clean.',
  doFirst: {
    title: 'Do first',
    reason: 'Guests arrive early',
  },
  undo: {
    action: 'Undo',
    bedCleaned: '%{name} marked clean',
    roomCleaned: '%{name} done',
    tooLate: '%{name} is already marked clean. Ask the manager to change it.',
  },
  empty: {
    title: 'No rooms assigned yet.',
    message: 'They appear here as soon as your manager assigns them.',
  },
  allDone: {
    title: 'All done',
    message: {
      one: 'Your bed for today is ready. Thank you!',
      other: 'Your %{count} beds are ready. Thank you!',
    },
    onlyStayOvers: 'Every guest in your rooms is staying another night.',
  },
  requests: {
    title: 'Your requests',
    pending: 'Waiting for an answer',
    approved: 'Approved: %{room}',
    rejected: 'Not approved',
    reason: 'Reason: %{reason}',
  },
};
