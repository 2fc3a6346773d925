import { Icon } from '../ui/Icon';

export function CheckboxIcon({ isChecked }: { isChecked: boolean }) {
  return (
    <Icon
      name={isChecked ? 'checkbox' : 'square-outline'}
      size={24}
      color={isChecked ? 'accentText' : 'mutedText'}
    />
  );
}
