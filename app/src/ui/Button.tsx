import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { themedStyles, useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';
import { CORNER, SPACE, TARGET, type Tone } from './theme';

const TONES = { primary: 'onAccent', secondary: 'accent', quiet: 'accent', link: 'accent', danger: 'red' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof TONES;
  icon?: Glyph;
  /** For screen readers, where several buttons share a label. It should contain the label. */
  fullLabel?: string;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  fullLabel,
  busy,
  disabled,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colours, largeText } = useTheme();
  const tone = TONES[variant];
  return (
    <Touchable
      aria-label={fullLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      filled={variant === 'primary'}
      onPress={() => busy || onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {busy && <ActivityIndicator aria-hidden color={colours[tone]} />}
      {!busy && icon && !largeText && <Icon glyph={icon} tone={tone} size={20} />}
      <Text
        variant={variant === 'link' ? 'caption' : 'strong'}
        tone={tone}
        centred
        style={variant === 'link' && styles.underlined}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: Glyph;
  label: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone = 'accent', disabled }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.iconButton}>
      <Icon glyph={icon} tone={tone} />
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: CORNER.control,
  },
  primary: { backgroundColor: colours.accent },
  secondary: { borderWidth: 1, borderColor: colours.accent },
  quiet: { paddingHorizontal: SPACE.m },
  link: { paddingHorizontal: SPACE.s },
  underlined: { textDecorationLine: 'underline' },
  danger: { borderWidth: 1, borderColor: colours.red },
  iconButton: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TARGET / 2,
  },
}));
