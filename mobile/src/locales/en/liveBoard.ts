export const liveBoard = {
  title: 'Live board',
  summary: {
    one: '%{clean} of %{count} bed clean',
    other: '%{clean} of %{count} beds clean',
  },
  enterFullScreen: 'Full screen',
  exitFullScreen: 'Exit full screen',
  connectionLost: 'Connection lost. Not live.',
  earlierDay: 'Not live. This is the board of %{day}.',
  ticketCount: {
    one: '%{count} ticket to fix',
    other: '%{count} tickets to fix',
  },
  statuses: {
    notStarted: 'not started',
    inProgress: 'in progress',
    done: 'done',
    nothingToClean: 'nothing to clean',
  },
  team: {
    title: 'Team',
    empty: 'Nobody has rooms yet today.',
    unassignedCount: {
      one: '%{count} bed unassigned',
      other: '%{count} beds unassigned',
    },
  },
};
