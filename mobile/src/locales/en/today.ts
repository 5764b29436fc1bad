export const today = {
  title: 'Today',
  select: 'Select beds',
  searchPlaceholder: 'Room or bed',
  stale: 'Not up to date',
  earlierDay: 'This is an earlier day. Connect to see today and make changes.',
  noRooms: {
    title: 'No rooms yet',
    message: 'Add your floors, rooms and beds, and they appear here every morning.',
    action: 'Set up the building',
  },
  summary: {
    total: {
      one: '/ %{count} bed',
      other: '/ %{count} beds',
    },
    earlyCheckins: {
      one: '%{count} early check-in left',
      other: '%{count} early check-ins left',
    },
    unassigned: {
      one: '%{count} bed unassigned',
      other: '%{count} beds unassigned',
    },
    allAssigned: {
      one: '%{count} bed to go, already assigned',
      other: '%{count} beds to go, all assigned',
    },
    allClean: 'Every bed is ready',
  },
  filters: {
    all: 'All',
    toDo: 'To do %{count}',
    unassigned: 'Unassigned %{count}',
    ready: 'Ready %{count}',
  },
  noMatch: {
    search: 'No room or bed matches “%{query}”',
    toDo: 'Nothing left to clean',
    unassigned: 'Every bed to clean is assigned',
    ready: 'No bed is ready yet',
    showAll: 'Show all beds',
  },
  room: {
    unassigned: 'Unassigned',
    unassignedCount: '%{count} unassigned',
    noBeds: 'No beds yet',
    notes: {
      one: '%{count} note',
      other: '%{count} notes',
    },
    extraTime: '%{minutes} min extra',
  },
  bed: {
    hint: 'Changes to the next state',
    nights: {
      one: '%{count} night',
      other: '%{count} nights',
    },
    cleanedBy: 'Cleaned by %{name} at %{time}',
    unused: 'Nobody slept in it',
  },
  beds: {
    inRoom: '%{beds} in %{room}',
    pair: '%{first} and %{last}',
    moreRooms: {
      one: '%{count} more room',
      other: '%{count} more rooms',
    },
  },
  actions: {
    markClean: 'Mark clean',
    markCleanDetail: 'You cleaned it yourself',
    alreadyClean: 'Already clean',
    cleanAgain: 'Clean again',
    cleanAgainDetail: 'Puts it back on the to-do list',
  },
  alreadyClean: {
    title: {
      one: 'Is this bed really clean?',
      other: 'Are these %{count} beds really clean?',
    },
    message: {
      one: 'It ended yesterday as a stay-over or not cleaned. It will show as ready, and nobody will clean it.',
      other:
        'They ended yesterday as stay-overs or not cleaned. They will show as ready, and nobody will clean them.',
    },
    confirm: {
      one: 'Yes, it is clean',
      other: 'Yes, they are clean',
    },
  },
  selection: {
    count: {
      one: '%{count} selected',
      other: '%{count} selected',
    },
    hint: 'Tap beds or whole rooms',
    all: 'Select all',
    none: 'Clear',
    floor: '%{action}: %{floor}',
  },
  checkOuts: {
    title: 'Set check-outs',
    hint: 'Untouched beds become stay-overs',
    checkOut: 'Check-out',
    empty: 'Empty',
    save: 'Save %{totals}',
    checkOutCount: {
      one: '%{count} check-out',
      other: '%{count} check-outs',
    },
    emptyCount: {
      one: '%{count} empty',
      other: '%{count} empty',
    },
    stayOverCount: {
      one: '%{count} stay-over',
      other: '%{count} stay-overs',
    },
    cleaned: '%{label} was cleaned today, so it stays clean.',
    discardTitle: 'Leave without saving?',
    discardMessage: {
      one: 'Your mark on %{count} bed will be lost.',
      other: 'Your marks on %{count} beds will be lost.',
    },
  },
};
