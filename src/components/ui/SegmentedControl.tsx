import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { RadioOption } from './RadioOption';

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioOption
            key={option.value}
            aria-label={option.label}
            isSelected={isSelected}
            onSelect={() => onChange(option.value)}
            hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="buttonSmall"
              color={isSelected ? COLORS.text : COLORS.textSecondary}
              isCentered
            >
              {option.label}
            </AppText>
          </RadioOption>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedSegment: { backgroundColor: COLORS.brandFillStrong, borderColor: COLORS.brand },
});
