import type { Bed, BedChange, Board, Schemas, WriteOutcome } from '../../api/types';
import { buildAssignment, buildBed, buildBoard, buildPerson } from '../builders';

export const MANAGER_ID = 'manager-1';
export const MARIA_ID = 'housekeeper-1';
export const TOM_ID = 'housekeeper-2';
export const BED_IDS = ['bed-1', 'bed-2', 'bed-3', 'bed-4'];

const DAY_MS = 86_400_000;

interface BedRecord {
  bed: Bed;
  isDeleted: boolean;
  stateWrittenAt: number;
  cleanStatusWrittenAt: number;
  /** Each assignee since midnight, oldest first. */
  holdings: { userId: string; since: number }[];
}

export interface LoggedChange {
  idempotencyKey: string;
  authorId: string;
  change: BedChange;
  outcome: WriteOutcome;
}

export type StampedWrite = Required<Schemas['BedsWrite']>;

/** A model of the server's rules for one dorm in UTC, whose four beds start assigned to Maria. */
export class ModelHostel {
  revision = 1;
  date: string;
  readonly log: LoggedChange[] = [];
  private readonly records: BedRecord[];

  constructor(private readonly getTime: () => number) {
    this.date = this.getCurrentDate();
    this.records = buildBoard().beds.map((bed) => ({
      bed,
      isDeleted: false,
      stateWrittenAt: 0,
      cleanStatusWrittenAt: 0,
      holdings: [{ userId: MARIA_ID, since: 0 }],
    }));
  }

  getBed(bedId: string): Bed {
    return this.getRecord(bedId).bed;
  }

  getVisibleBeds(userId: string): Bed[] {
    return this.records
      .filter(({ isDeleted }) => !isDeleted)
      .filter(({ holdings }) => userId === MANAGER_ID || holdings.at(-1)?.userId === userId)
      .map(({ bed }) => bed);
  }

  getBoard(userId: string): Board {
    const beds = this.getVisibleBeds(userId);
    const bedIds = beds.map((bed) => bed.id);
    return buildBoard({
      date: this.date,
      endsAt: new Date(Date.parse(this.date) + DAY_MS).toISOString(),
      revision: this.revision,
      beds,
      people: [buildPerson({ id: userId })],
      assignments:
        userId === MANAGER_ID ? [] : [buildAssignment({ housekeeperId: userId, bedIds })],
    });
  }

  assignBed(bedId: string, userId: string): void {
    this.revision += 1;
    this.getRecord(bedId).holdings.push({ userId, since: this.getTime() });
  }

  deleteBed(bedId: string): void {
    this.revision += 1;
    this.getRecord(bedId).isDeleted = true;
  }

  resetIfDue(): void {
    if (this.getCurrentDate() === this.date) return;
    this.date = this.getCurrentDate();
    this.revision += 1;
    for (const record of this.records) {
      const { id, label, state } = record.bed;
      record.bed = buildBed({ id, label, revision: this.revision });
      if (state === 'stayOver') record.bed.state = state;
      record.holdings.push({ userId: MANAGER_ID, since: Date.parse(this.date) });
    }
  }

  /** A repeated key changes nothing and returns the first outcomes. */
  writeBeds(authorId: string, write: StampedWrite): LoggedChange[] {
    const { idempotencyKey } = write;
    const firstEntries = this.log.filter((entry) => entry.idempotencyKey === idempotencyKey);
    if (firstEntries.length > 0) return firstEntries;
    this.revision += 1;
    const time = Math.min(Date.parse(write.occurredAt), this.getTime());
    const entries = write.changes.map((change) => {
      const outcome = this.getOutcome(authorId, change, write.boardDate, time);
      if (outcome === 'applied') this.applyChange(authorId, change, time);
      return { idempotencyKey, authorId, change, outcome };
    });
    this.log.push(...entries);
    return entries;
  }

  private getOutcome(
    authorId: string,
    change: BedChange,
    date: string,
    time: number,
  ): WriteOutcome {
    const record = this.getRecord(change.bedId);
    const holder = record.holdings.findLast(({ since }) => since <= time);
    const isAllowed = authorId === MANAGER_ID || holder?.userId === authorId;
    if (record.isDeleted || !isAllowed) return 'forbidden';
    if (date !== this.date) return 'expired';
    const writtenAt = change.state ? record.stateWrittenAt : record.cleanStatusWrittenAt;
    return writtenAt > time ? 'superseded' : 'applied';
  }

  private applyChange(authorId: string, change: BedChange, time: number): void {
    const record = this.getRecord(change.bedId);
    const bed = { ...record.bed, revision: this.revision };
    const endsStayOver = bed.state === 'stayOver' && change.state !== 'stayOver';
    const cleanStatus = change.cleanStatus ?? (endsStayOver ? 'pending' : undefined);
    if (change.state) {
      bed.state = change.state;
      record.stateWrittenAt = time;
    }
    if (cleanStatus) {
      bed.cleanStatus = cleanStatus;
      bed.cleanedAt = cleanStatus === 'clean' ? new Date(time).toISOString() : null;
      bed.cleanedById = cleanStatus === 'clean' ? authorId : null;
      record.cleanStatusWrittenAt = Math.max(time, record.cleanStatusWrittenAt);
    }
    const writtenAt = Math.max(record.stateWrittenAt, record.cleanStatusWrittenAt);
    record.bed = { ...bed, writtenAt: new Date(writtenAt).toISOString() };
  }

  private getRecord(bedId: string): BedRecord {
    const record = this.records.find(({ bed }) => bed.id === bedId);
    if (!record) throw new Error(`The model has no bed ${bedId}.`);
    return record;
  }

  private getCurrentDate(): string {
    return new Date(this.getTime()).toISOString().slice(0, 10);
  }
}
