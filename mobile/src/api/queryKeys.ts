/** Key prefixes of the server data outside the board. A query appends its own parameters. */
export const queryKeys = {
  team: ['team'],
  rooms: ['rooms'],
  requests: ['requests'],
  inbox: ['inbox'],
  tickets: ['tickets'],
  history: ['history'],
  liveBoard: ['liveBoard'],
  split: ['split'],
} as const;
