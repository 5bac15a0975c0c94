import type { ReactElement } from 'react';
import { IconButton } from '../ui/IconButton';

interface SaveButtonProps {
  label: string;
  isSaved: boolean;
  isPlain?: boolean;
  onToggle(): void;
}

export function SaveButton({ isSaved, onToggle, ...props }: SaveButtonProps): ReactElement {
  return (
    <IconButton
      {...props}
      role="checkbox"
      aria-checked={isSaved}
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      onPress={onToggle}
    />
  );
}
