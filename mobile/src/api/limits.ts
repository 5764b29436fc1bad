import type { Schemas } from './types';

/** The server's limits. The generated type holds each literal value, so a mismatch fails to compile. */
export const limits = {
  floorsPerHostel: 100,
  bedsPerHostel: 5000,
  activeUsersPerHostel: 500,
  bedsPerRoom: 200,
  nameLength: 60,
  bedLabelLength: 20,
  textLength: 500,
  emailLength: 254,
  hostelCodeLength: 6,
  usernameMinLength: 3,
  usernameMaxLength: 20,
  passwordMinLength: 8,
  passwordMaxLength: 128,
  resetCodeLength: 8,
  exportDays: 366,
  extraTimeMinMinutes: 5,
  extraTimeMaxMinutes: 120,
  jsonBodyBytes: 1_048_576,
  imageBytes: 15_728_640,
  imagePixels: 50_000_000,
  imageSidePixels: 1600,
} as const satisfies Schemas['Limits'];
