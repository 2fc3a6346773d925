import {
  type FieldPathByValue,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';
import { InputField, type InputFieldProps } from './InputField';

type FormFieldProps<Values extends FieldValues, Output> = InputFieldProps &
  Pick<
    UseControllerProps<Values, FieldPathByValue<Values, string>, Output>,
    'control' | 'name' | 'rules'
  >;

/** An `InputField` bound to a string value of a react-hook-form form. */
export function FormField<Values extends FieldValues, Output = Values>({
  control,
  name,
  rules,
  ...props
}: FormFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <InputField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      {...props}
    />
  );
}
