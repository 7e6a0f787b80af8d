/** The non-deterministic inputs from which pure functions create records. */
export interface RecordContext {
  now: Date;
  createId(): string;
}
