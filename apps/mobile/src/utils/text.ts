export const NO_BREAK_SPACE = '\u00A0';

/** "outside geofence" gives "Outside geofence". */
export function capitaliseText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
