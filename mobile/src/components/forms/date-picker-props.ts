import type { Dayjs } from 'dayjs';

export type DatePickerProps = {
  mode: 'date' | 'time';
  label: string;
  value: Dayjs | null;
  /** Picking a date keeps the value's time, and picking a time keeps its date. */
  onChange(value: Dayjs | null): unknown;
  invalid?: boolean;
};
