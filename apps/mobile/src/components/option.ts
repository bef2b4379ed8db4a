export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props shared by every single-choice control. */
export interface SingleChoiceProps<Value> {
  /** The accessible name of the group of options. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}
