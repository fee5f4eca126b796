const KB = 1024;
const MB = 1024 * KB;

/** Past these, a request is refused. */
export const limits = {
  jsonBytes: 64 * KB,
  jsonValues: 2500,
  socketFrameBytes: 4 * KB,
  socketFramesPerSecond: 10,
  socketsPerUser: 20,
  watchedRestaurants: 3,
  membersPerRestaurant: 50,
  photoBytes: 15 * MB,
  photoPixels: 50_000_000,
  menuFileBytes: 5 * MB,
  menuFileUnpackedBytes: 50 * MB,
  menuFileRows: 5000,
  workbookRows: 50_000,
  basketLines: 100,
  lineQuantity: 99,
  amountKurus: 100_000_000,
  noteLength: 500,
  basketNotesLength: 3000,
  ticketMessageLength: 5000,
  searchLength: 200,
  addresses: 50,
  savedCards: 10,
  codesPerQuarterHour: 5,
  codesPerDay: 10,
  codeTries: 5,
  unfinishedOrders: 10,
  unfinishedCashOrders: 3,
  /** From one person to each other side of a job. */
  callsPerPersonAndSide: 10,
  messagesPerPersonAndJob: 50,
} as const;
