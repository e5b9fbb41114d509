export interface Option<Value = string> {
  value: Value;
  label: string;
  /** Shown after the label in chips and segments. */
  count?: number;
  /** Shown under the label in a select sheet. */
  description?: string;
}

export function formatOptionLabel({ label, count }: Option<unknown>): string {
  return count === undefined ? label : `${label} · ${count}`;
}

/** Turns `{ open: 'Open' }` into `[{ value: 'open', label: 'Open' }]`. */
export function toOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
