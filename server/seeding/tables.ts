export type Row = Record<string, string | number | null>;

/** Rows by table name. A row's keys are the table's columns. */
export type Tables = Record<string, Row[]>;
