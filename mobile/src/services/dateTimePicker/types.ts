/** A picker is open while it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** A LocalDate or a LocalTime, by `mode`. */
  value: string;
  onConfirm: (value: string) => void;
  onDismiss: () => void;
}
