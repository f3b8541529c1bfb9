import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { playHaptic } from '@/services/haptics';

import { AppText } from './AppText';
import { Button } from './Button';
import type { ChoiceProps } from './choice';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Row } from './Stack';
import { Touchable } from './Touchable';

/** iOS shows its wheel in a sheet. Elsewhere an invisible picker over the field opens its menu. */
export function PickerField<Value extends string>({
  options,
  value,
  onChange,
  ...frameProps
}: ChoiceProps<Value> & FieldFrameProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  const picker = (
    <Picker
      accessibilityLabel={frameProps.label}
      prompt={frameProps.label}
      selectedValue={value}
      onValueChange={(selectedValue) => {
        // Both native pickers also report a selection of the current item.
        if (selectedValue === value) return;
        playHaptic('selection');
        onChange(selectedValue);
      }}
      itemStyle={styles.wheelItem}
      style={!isWheel && styles.menuPicker}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  return (
    <FieldFrame {...frameProps}>
      <Row aria-hidden style={styles.valueRow}>
        <AppText variant="reading" style={styles.value}>
          {selectedLabel}
        </AppText>
        <Icon name="chevron-down" color={COLORS.textSecondary} />
      </Row>
      {isWheel ? (
        <>
          <Touchable
            aria-label={`${frameProps.label}, ${selectedLabel}`}
            onPress={openSheet}
            style={StyleSheet.absoluteFill}
          />
          <Sheet
            title={frameProps.label}
            isOpen={isSheetOpen}
            onClose={() => setIsSheetOpen(false)}
          >
            {picker}
            <Button label="Done" onPress={() => setIsSheetOpen(false)} />
          </Sheet>
        </>
      ) : (
        <View style={StyleSheet.absoluteFill}>{picker}</View>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  valueRow: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  value: { flex: 1 },
  wheelItem: { color: COLORS.text },
  // Android's screen reader skips a view whose opacity is 0.
  menuPicker: { flex: 1, opacity: Platform.OS === 'android' ? 0.01 : 0 },
});
