/** A small value in the account's database. Stored data depends on `key`, so it never changes. */
export type Preference<Value> = { key: string; defaultValue: Value };
