import type { Control, FieldValues } from 'react-hook-form';

/** A form that edits a stored record. `Output` is the type of its validated values. */
export interface EditForm<Values extends FieldValues, Output = Values> {
  control: Control<Values, unknown, Output>;
  isDirty: boolean;
  isSaving: boolean;
  submitForm: () => void;
}
