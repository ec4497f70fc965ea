export interface DateInputProps {
  /** The accessible name. */
  label: string;
  /** An ISO 8601 date, such as `2026-08-13`. */
  value: string;
  onChange: (value: string) => void;
}
