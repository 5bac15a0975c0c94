import { memo, type ReactElement } from 'react';
import { useServices } from '../../hooks/useRuntime';
import { MaskedWordList, type MaskedWordListProps } from './MaskedWordList';

/** Memoised, because rendering a `DirectionView` can render every view inside it. */
export const MaskedText = memo(function MaskedTextView(props: MaskedWordListProps): ReactElement {
  const { DirectionView } = useServices().views;
  return (
    <DirectionView direction={props.layer === 'arabic' ? 'rtl' : 'ltr'}>
      <MaskedWordList {...props} />
    </DirectionView>
  );
});
