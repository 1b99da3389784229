import type { IconName } from '@/constants/icons';

type Option<Value> = { value: Value; label: string; icon?: IconName };

/** The props of every control that picks one of a few options. `label` names the group for screen readers. */
export type ChoiceProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null;
  onChange: (value: NoInfer<Value>) => void;
};
