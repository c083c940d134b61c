import { showActionMenu } from '../../stores/dialogStore';
import type { SelectProps } from '../common/ChipGroup';
import { ChoiceChip } from '../common/ChoiceChip';

/** A chip that opens a menu of `options`, led by `allLabel` for no filter. */
export function FilterChip({
  label,
  allLabel,
  options,
  value,
  onChange,
}: SelectProps<string | null> & { allLabel: string }) {
  function showOptions() {
    showActionMenu(
      label,
      [{ value: null, label: allLabel }, ...options].map((option) => ({
        label: option.label,
        icon: option.value === value ? 'radio-button-on' : 'radio-button-off',
        onPress: () => onChange(option.value),
      })),
    );
  }

  const selectedLabel = options.find((option) => option.value === value)?.label ?? allLabel;
  return (
    <ChoiceChip
      role="button"
      icon="chevron-down"
      label={selectedLabel}
      isSelected={value !== null}
      onPress={showOptions}
    />
  );
}
