import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from './ThemeProvider';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** For a control with a ground of its own, which a tint would replace. */
  filled?: boolean;
}

/** Whatever can be pressed: it shows the press, and answers the keyboard. */
export function Touchable({ role = 'button', style, filled, onPress, disabled, ...rest }: TouchableProps): ReactNode {
  const styles = useStyles();
  // react-native-web lets the space bar press buttons only.
  const spaceBar = role !== 'button' && {
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault(): void }) {
      if (event.nativeEvent.key !== ' ' || disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        style,
        (pressed || hovered) && !filled && styles.tinted,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...spaceBar}
      {...rest}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  tinted: { backgroundColor: colours.pressed },
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.45 },
}));
