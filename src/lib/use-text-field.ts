import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

/** Returns the `TextField` props that bind it to the form field `name`. */
export function useTextField<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPathByValue<Values, string>,
) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return { ref, value, onChangeText: onChange, onBlur, error: fieldState.error?.message };
}
