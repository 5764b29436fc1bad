import type { components } from './schema';

export type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type Assignment = Schemas['Assignment'];
export type Bed = Schemas['Bed'];
export type BedChange = Schemas['BedChange'];
export type BedUpdate = Schemas['BedUpdate'];
export type BedWriteResult = Schemas['BedWriteResult'];
export type Board = Schemas['Board'];
export type ErrorBody = Schemas['Error'];
export type Floor = Schemas['Floor'];
export type Hostel = Schemas['Hostel'];
export type Person = Schemas['Person'];
export type Room = Schemas['Room'];
export type ServerEvents = Schemas['ServerEvents'];
export type Session = Schemas['Session'];
export type User = Schemas['User'];

export type BedState = Bed['state'];
export type BedValue = Pick<BedChange, 'state' | 'cleanStatus' | 'isUnused'>;
export type CleanStatus = Bed['cleanStatus'];
export type ErrorCode = ErrorBody['errorCode'];
export type EventName = keyof ServerEvents;
export type Language = Hostel['defaultLanguage'];
export type Plan = Hostel['plan'];
export type Role = Person['role'];
export type RoomType = Room['type'];
export type WriteOutcome = Schemas['BedOutcome']['outcome'];
