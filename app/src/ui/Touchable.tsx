import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { TouchableProps } from './element-props';
import { themedStyles } from './ThemeProvider';

/** Whatever can be pressed. It shows the press. */
export function Touchable({ role = 'button', style, filled, onPress, disabled, ...rest }: TouchableProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      disabled={disabled}
      aria-selected={rest['aria-current'] === 'page' || undefined}
      onPress={() => onPress()}
      style={({ pressed }) => [
        style,
        pressed && !filled && styles.tinted,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  tinted: { backgroundColor: colours.pressed },
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.45 },
}));
