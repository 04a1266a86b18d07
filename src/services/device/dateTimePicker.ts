/** Props of a picker that is open for as long as it is mounted. It calls exactly one of the callbacks. */
export type DateTimePickerProps = {
  /** The picker changes only this part of `value`, in the device's time zone. */
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
};
