import type { ReactElement } from 'react';
import { CheckCircle } from './CheckCircle';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'trailing'> {
  isSelected: boolean;
  onSelect(): void;
}

export function RadioRow({
  isSelected,
  onSelect,
  trailing = null,
  ...props
}: RadioRowProps): ReactElement {
  return (
    <ListRow
      {...props}
      role="radio"
      aria-checked={isSelected}
      leading={<CheckCircle isChecked={isSelected} />}
      trailing={trailing}
      onPress={onSelect}
    />
  );
}
