/** Dates are calendar dates in the form YYYY-MM-DD. The picker is open while it is mounted. */
export type DatePickerProps = {
  title: string;
  value: string | null;
  onSelect: (date: string) => void;
  onDismiss: () => void;
};

/** Returns local noon. `new Date('2027-03-01')` is UTC midnight, the day before in the Americas. */
export function parseCalendarDate(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

export function toCalendarDate(date: Date): string {
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}
