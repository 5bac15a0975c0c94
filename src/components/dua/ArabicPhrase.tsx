import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useRuntime';
import { useTextScales, type ColorName } from '../../theme';
import { ArabicText } from '../ui/ArabicText';

interface ArabicPhraseProps {
  size: number;
  color?: ColorName;
  children: string;
}

/** Arabic in a list row: aligned to the right edge in both layout directions, and never truncated. */
export const ArabicPhrase = memo(function ArabicPhraseText(props: ArabicPhraseProps): ReactElement {
  const { DirectionView } = useServices().views;
  const { interfaceScale } = useTextScales();
  return (
    <DirectionView direction="rtl">
      <ArabicText {...props} scale={interfaceScale} style={styles.phrase} />
    </DirectionView>
  );
});

const styles = StyleSheet.create({ phrase: { textAlign: 'auto' } });
