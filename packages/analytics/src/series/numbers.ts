export const clamp = (value: number, least: number, most: number): number => Math.min(Math.max(value, least), most);

/** A series' value as the API gives it. */
export const orNull = (value: number): number | null => (Number.isFinite(value) ? value : null);
