export const assign = {
  title: 'Assign',
  chooseBeds: 'Choose rooms or beds',
  assignBeds: {
    one: 'Assign %{count} bed',
    other: 'Assign %{count} beds',
  },
  toCleanCount: '%{count} to clean',
  choosePerson: 'Choose a housekeeper',
  assignTo: 'Assign to %{name}',
  heldBy: 'Assigned to %{name}',
  instructions: 'Instructions (optional)',
  instructionsPlaceholder: 'Anything special today?',
  takeFrom: '%{name} has this now: %{beds}. Both will be notified.',
  unassign: 'Unassign',
  assigned: {
    one: '%{count} bed assigned to %{name}',
    other: '%{count} beds assigned to %{name}',
  },
  unassigned: {
    one: '%{count} bed unassigned',
    other: '%{count} beds unassigned',
  },
  load: {
    none: 'No beds yet',
    done: {
      one: '%{count} bed done',
      other: 'All %{count} beds done',
    },
    left: {
      one: '%{count} bed left',
      other: '%{count} beds left',
    },
  },
  noTeam: {
    title: 'No housekeepers yet',
    message: 'Create a login for each person, then give them rooms.',
    action: 'Add your team',
  },
  split: {
    title: 'Split evenly',
    teaser: {
      one: 'Give the %{count} unassigned bed to whoever has least',
      other: 'Share %{count} unassigned beds among those on shift',
    },
    hint: 'Tick who is on shift. Tap a room to move it.',
    chooseShift: 'Tick who is on shift',
    offShift: 'Not on shift',
    held: '%{count} already assigned',
    moveRoom: 'Move %{room}',
    moveTo: {
      one: 'Who takes this bed?',
      other: 'Who takes these %{count} beds?',
    },
    saved: {
      one: '%{count} bed assigned',
      other: '%{count} beds assigned',
    },
    skipped: {
      one: 'Saved, except %{count} bed that was assigned or deleted on another phone.',
      other: 'Saved, except %{count} beds that were assigned or deleted on another phone.',
    },
  },
};
