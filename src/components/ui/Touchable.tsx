import { type ReactElement, useRef } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress' | 'disabled'> & {
  'aria-label': string;
  /** While a returned promise is pending, further presses are ignored. */
  onPress(): unknown;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a required label, pressed feedback and a double-tap guard. */
export function Touchable({ onPress, isDisabled, style, ...props }: TouchableProps): ReactElement {
  const isRunningRef = useRef(false);

  function handlePress(): void {
    if (isRunningRef.current) return;
    const result = onPress();
    // Also after a synchronous handler: a busy thread can receive both presses in one task.
    isRunningRef.current = true;
    void Promise.resolve(result).finally(() => {
      isRunningRef.current = false;
    });
  }

  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
