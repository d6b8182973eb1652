export interface Option<Value> {
  value: Value;
  label: string;
}

/** What every control that edits one value takes. */
export interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export interface ChoiceProps<Value> extends FieldProps<Value> {
  options: readonly Option<Value>[];
}

/** Pairs each value with its wording. */
export function optionsOf<Value extends string | number>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Option<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}
