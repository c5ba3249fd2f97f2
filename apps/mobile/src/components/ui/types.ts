export type Action = { label: string; onPress: () => void };

export type Option<Value extends string | number = string> = {
  value: Value;
  label: string;
  description?: string;
  count?: number;
};
