import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/ui/Text';
import { calculateTurn } from '../../domain/qibla/degrees';
import type { CompassReading } from '../../domain/qibla/types';
import { SCREEN_PADDING, spacing, useTextScales } from '../../theme';
import { useAnnouncement } from './useAnnouncement';

interface InstructionProps {
  reading: CompassReading;
  bearing: number;
  /** Clockwise positive. Null while there is no heading. */
  turnDegrees: number | null;
  isNear: boolean;
}

/** The width of the longest instruction at scale 1. A wrapped one would move the dial. */
const MAX_TITLE_WIDTH = 330;
const ANNOUNCEMENT_STEP_DEGREES = 10;

export function Instruction({
  reading,
  bearing,
  turnDegrees,
  isNear,
}: InstructionProps): ReactElement {
  const { t } = useTranslation();
  const availableWidth = useWindowDimensions().width - 2 * SCREEN_PADDING;
  const scale = Math.min(useTextScales().interfaceScale, availableWidth / MAX_TITLE_WIDTH);
  // Without a heading, the turn is the one from true north.
  const turn = turnDegrees ?? calculateTurn(0, bearing);
  const degrees = Math.round(Math.abs(turn));
  const direction = turn < 0 ? 'left' : 'right';
  const workingKind = isNear ? 'near' : direction;
  const kind = reading.status === 'working' ? workingKind : reading.status;
  const title = t(`qibla.instructions.${kind}`, { degrees });
  useAnnouncement(title, isNear ? kind : `${kind} ${Math.round(turn / ANNOUNCEMENT_STEP_DEGREES)}`);

  const isReliable = reading.status === 'working' && reading.accuracy !== 'low';
  const hint =
    reading.status === 'unavailable'
      ? t(`qibla.hints.fromNorth.${direction}`, { degrees })
      : t(isReliable ? 'qibla.hints.holdFlat' : 'qibla.hints.calibrate');

  return (
    <View style={styles.container}>
      <View>
        {/* Digits are proportional, so a copy with zeros sets the width and the words stay still. */}
        <Text aria-hidden variant="title" scale={scale} style={styles.placeholder}>
          {title.replace(/\d/g, '0')}
        </Text>
        <Text
          role="heading"
          variant="title"
          scale={scale}
          color={isNear ? 'goldText' : 'text'}
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      <Text color="textSecondary" isCentered>
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm },
  placeholder: { opacity: 0 },
  title: { position: 'absolute', start: 0, end: -spacing.md },
});
