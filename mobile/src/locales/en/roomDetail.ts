export const roomDetail = {
  title: 'Room',
  showAllBeds: 'Show all %{total} beds',
  assign: 'Assign',
  reassign: 'Reassign',
  assignedTo: 'Assigned to',
  nobody: 'Nobody yet',
  minutesToday: '%{minutes} min today',
  archived: 'This room was deleted. You can still read its notes.',
  notes: {
    title: 'Notes',
    empty: 'No notes yet',
    failed: "Couldn't load the notes.",
    bed: 'Bed %{label}',
  },
  notHeld: {
    title: 'This room is no longer on your list',
    message: 'Your manager changed the assignments. The beds you cleaned still count.',
    action: 'Back to my rooms',
  },
};
