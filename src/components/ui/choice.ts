export type Choice<Value extends string> = { value: Value; label: string };

export type ChoiceProps<Value extends string, Option = Choice<Value>> = {
  label: string;
  options: Option[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
};

export function buildChoices<Value extends string>(labels: Record<Value, string>): Choice<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
