import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface CheckboxRowProps {
  title: string;
  subtitle?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => unknown;
}

export function CheckboxRow({ isChecked, onChange, ...rowProps }: CheckboxRowProps) {
  const mark = isChecked ? (
    <Icon name="checkmark-circle" size={26} color="accentText" />
  ) : (
    <Icon name="ellipse-outline" size={26} color="muted" />
  );
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={() => onChange(!isChecked)}>
      <ListRow {...rowProps} trailing={mark} />
    </Touchable>
  );
}
