export const history = {
  title: 'History',
  today: 'Today',
  yesterday: 'Yesterday',
  pickDay: 'Pick a day',
  previous: {
    day: 'Previous day',
    month: 'Previous month',
  },
  next: {
    day: 'Next day',
    month: 'Next month',
  },
  chartTitle: 'Beds cleaned per day',
  workTitle: 'Who cleaned what',
  notesTitle: 'Notes',
  extraMinutes: '%{minutes} min extra',
  empty: {
    title: 'Nothing recorded on this day',
    message: 'Cleaned beds, extra time and notes show up here. Try another day.',
  },
  export: {
    title: 'Export',
    pickEnd: 'Now pick the last day',
    action: {
      one: 'Export %{count} day as CSV',
      other: 'Export %{count} days as CSV',
    },
    tooLong: 'One export holds up to %{maximum} days.',
    presets: {
      lastWeek: 'Last 7 days',
      thisMonth: 'This month',
      lastMonth: 'Last month',
    },
  },
};
