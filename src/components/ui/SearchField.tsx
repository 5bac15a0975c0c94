import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import {
  createThemedStyles,
  fonts,
  radii,
  spacing,
  TAJAWAL_OFFSET_EM,
  textVariants,
  useColors,
  useIsDark,
  useTextScales,
} from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'maxLength'> {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  onFocus?(): void;
}

export function SearchField({ label, onFocus, ...props }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { isRtl } = useLocale();
  const [isFocused, setIsFocused] = useState(false);
  const fontSize = textVariants.body.fontSize * useTextScales().interfaceScale;
  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Icon name="magnify" color={isFocused ? 'primary' : 'textSecondary'} />
      <TextInput
        {...props}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        // Android fills a selection with this colour at full opacity; iOS makes it translucent.
        selectionColor={Platform.OS === 'android' ? colors.primaryFaint : colors.primary}
        selectionHandleColor={colors.primary}
        cursorColor={colors.primary}
        keyboardAppearance={useIsDark() ? 'dark' : 'light'}
        allowFontScaling={false}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          isRtl && styles.rtlInput,
          { fontSize, paddingTop: 2 * fontSize * TAJAWAL_OFFSET_EM },
        ]}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          isPlain
          label={t('common.clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  input: {
    flex: 1,
    minWidth: 0,
    height: 48,
    paddingBottom: 0,
    fontFamily: fonts.regular,
    color: colors.text,
  },
  rtlInput: { textAlign: 'right' },
}));
