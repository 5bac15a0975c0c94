import type { ReactElement } from 'react';
import { findTitleMatches } from '../../domain/search/findTitleMatches';
import { createThemedStyles } from '../../theme';
import { Span } from '../ui/Span';
import { Text, type TextProps } from '../ui/Text';

interface HighlightedTitleProps extends Omit<TextProps, 'children'> {
  title: string;
  query: string;
}

/** `title` with the words that match `query` marked. */
export function HighlightedTitle({ title, query, ...props }: HighlightedTitleProps): ReactElement {
  const styles = useStyles();
  const matches = query === '' ? [] : findTitleMatches(title, query);
  return (
    <Text variant="bodyStrong" {...props}>
      {matches.flatMap(({ start, end }, index) => [
        title.slice(matches[index - 1]?.end ?? 0, start),
        <Span key={start} testID="title-match" style={styles.match}>
          {title.slice(start, end)}
        </Span>,
      ])}
      {title.slice(matches.at(-1)?.end ?? 0)}
    </Text>
  );
}

const useStyles = createThemedStyles(colors => ({
  match: { backgroundColor: colors.goldTint, color: colors.goldText },
}));
