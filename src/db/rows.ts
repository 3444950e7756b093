/** A record as SQLite returns it, with 0 and 1 for its booleans. */
export type Row<Record> = {
  [Field in keyof Record]: Record[Field] extends boolean ? 0 | 1 : Record[Field];
};

/** In a statement, the key of the race whose id is the parameter at this place. */
export const RACE_KEY = '(SELECT key FROM races WHERE id = ?)';
