import { t } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { fonts, radius, size, space, themedStyles, useTheme } from '@/theme';
import { useAnnouncement } from './announce';
import { useKeptInSight } from './form-scroll';
import { IconButton } from './icon-button';
import { Text } from './text';

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
  icon?: LucideIcon;
  hint?: string;
  /** How the typed text was understood, such as "$12.50". It takes the hint's place where the two differ. */
  readAs?: string | null;
  error?: string;
  /** Marks the box only, for narrow fields whose row shows the message. */
  hideError?: boolean;
  password?: boolean;
  /** A unit or a button at the end of the box. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hideLabel,
  icon: Icon,
  hint,
  readAs,
  error,
  hideError,
  password,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const frame = useKeptInSight(focused, error);
  useAnnouncement(error);
  const note = readAs && readAs !== input.value ? t`Read as ${readAs}` : hint;
  return (
    <View ref={frame} collapsable={false} style={[styles.field, style]}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View
        style={[
          styles.box,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {Icon && (
          <View style={input.multiline && styles.topIcon}>
            <Icon size={20} color={focused ? colors.accent : colors.muted} />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          {...(password && {
            secureTextEntry: !revealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
          {...input}
        />
        {trailing}
        {password && (
          <IconButton
            variant="plain"
            icon={revealed ? EyeOff : Eye}
            label={revealed ? t`Hide password` : t`Show password`}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {error && !hideError ? (
        <Text variant="small" color="danger" role="alert">
          {error}
        </Text>
      ) : (
        Boolean(note) && <Text variant="small">{note}</Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
  topIcon: { alignSelf: 'flex-start', paddingTop: space.lg },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.strong,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 96,
    paddingVertical: space.lg,
    textAlignVertical: 'top',
  },
}));
