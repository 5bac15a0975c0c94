import { memo, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import type { TextLayer } from '../../domain/preferences';
import { createThemedStyles, radii } from '../../theme';
import { LAYER_COMPONENTS } from './layerComponents';

interface MaskedWordProps {
  layer: TextLayer;
  text: string;
  /** `next` is the first hidden word. */
  state: 'revealed' | 'next' | 'hidden';
  ref?: Ref<View>;
}

/** Android clips a glyph that overhangs its text view, and padding does not prevent it. */
const NARROW_NO_BREAK_SPACE = '\u202F';

/** A hidden word is laid out but transparent, so that revealing it moves nothing. */
export const MaskedWord = memo(function MaskedWordView({
  layer,
  text,
  state,
  ref,
}: MaskedWordProps): ReactElement {
  const styles = useStyles();
  const LayerText = LAYER_COMPONENTS[layer];
  const isArabic = layer === 'arabic';
  const isHidden = state !== 'revealed';
  return (
    <View ref={ref} aria-hidden collapsable={false} style={!isArabic && styles.latinWord}>
      <View style={isHidden && styles.transparent}>
        <LayerText>
          {isArabic ? `${NARROW_NO_BREAK_SPACE}${text}${NARROW_NO_BREAK_SPACE}` : text}
        </LayerText>
      </View>
      {isHidden && (
        <View
          style={[styles.mask, isArabic && styles.arabicMask, state === 'next' && styles.nextMask]}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  latinWord: { marginHorizontal: 2.5 },
  transparent: { opacity: 0 },
  mask: {
    position: 'absolute',
    top: '12%',
    bottom: '12%',
    start: 0,
    end: 0,
    borderRadius: radii.sm,
    backgroundColor: colors.primaryTint,
  },
  arabicMask: { top: '22%', bottom: '22%', start: 3, end: 3 },
  nextMask: { backgroundColor: colors.primaryFaint },
}));
