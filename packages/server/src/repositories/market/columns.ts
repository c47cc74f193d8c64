/**
 * Rows turned into one array literal per field, as parameters for `unnest`. The driver takes several times as long
 * to spell large arrays. JSON and PostgreSQL agree on numbers, booleans, nulls and text without control characters.
 */
export const columnsOf = <Row>(rows: readonly Row[], ...fields: (keyof Row)[]): string[] =>
  fields.map((field) => `{${JSON.stringify(rows.map((row) => row[field])).slice(1, -1)}}`);
