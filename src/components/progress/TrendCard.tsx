import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import type { ChoiceProps } from '@/components/ui/choice';
import { OptionList } from '@/components/ui/OptionList';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';

/** A titled card with a menu that chooses which series its chart shows. */
export function TrendCard<Value extends string>({
  label,
  options,
  value,
  onChange,
  children,
}: ChoiceProps<Value> & { children: ReactNode }): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';

  function selectValue(selectedValue: Value): void {
    setIsMenuOpen(false);
    onChange(selectedValue);
  }

  return (
    <Card style={styles.card}>
      <Row justify="space-between" isWrapping>
        <AppText variant="row" role="heading">
          {label}
        </AppText>
        <Touchable
          aria-label={`${label}: ${selectedLabel}`}
          onPress={() => setIsMenuOpen(true)}
          style={styles.menuButton}
        >
          <Chip label={selectedLabel} trailingIcon="chevron-down" />
        </Touchable>
      </Row>
      {children}
      <Sheet title={label} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)}>
        <OptionList label={label} options={options} value={value} onChange={selectValue} />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.sm },
  menuButton: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
