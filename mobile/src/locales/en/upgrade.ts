export const upgrade = {
  liveBoard: {
    title: 'The Live board comes with a paid plan',
    benefit: 'Every room and housekeeper at a glance, also full screen at reception.',
  },
  maintenance: {
    title: 'Maintenance comes with a paid plan',
    benefit: 'Follow each problem until it is fixed, including those already reported.',
  },
  instructions: 'Your hostel is on the Free plan. To upgrade, send your hostel code %{code} to',
  action: 'Ask for an upgrade',
  mailSubject: 'Paid plan for %{name} (%{code})',
  noMailApp: 'No mail app opened. Write to %{address}.',
};
