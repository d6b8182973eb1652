export interface Option<Value> {
  value: Value;
  label: string;
}

/** What every control that edits one value takes. */
export interface ValueProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export interface FieldProps<Value> extends ValueProps<Value> {
  label: string;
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
