import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipButton } from '@/components/ui/Chip';
import { RadioOption } from '@/components/ui/RadioOption';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { formatBand } from '@/domain/ielts/bands';
import { TARGET_BAND_PREFERENCE } from '@/domain/ielts/estimates';
import { usePreference } from '@/queries/account/preferences';

const TARGET_BANDS = [3.5, 4, 4.5, 5, 5.5, 6, 6.5, 7, 7.5, 8, 8.5, 9];

export function TargetBandButton(): ReactElement {
  const { value: targetBand, setValue } = usePreference(TARGET_BAND_PREFERENCE);
  const [isOpen, setIsOpen] = useState(false);

  function saveTarget(band: number | null): void {
    setValue(band);
    setIsOpen(false);
  }

  return (
    <>
      <ChipButton
        icon="flag"
        label={targetBand === null ? 'Set a target' : `Target ${formatBand(targetBand)}`}
        color={COLORS.ielts}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Your target band" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <AppText color={COLORS.textSecondary}>
          Choose the overall band that your course, job or visa asks for.
        </AppText>
        <Row gap="sm" isWrapping role="radiogroup" aria-label="Target band">
          {TARGET_BANDS.map((band) => (
            <RadioOption
              key={band}
              aria-label={`Band ${formatBand(band)}`}
              isSelected={band === targetBand}
              onSelect={() => saveTarget(band)}
              style={styles.option}
            >
              <Card variant={band === targetBand ? 'selected' : 'plain'} style={styles.card}>
                <AppText variant="number" isCentered>
                  {formatBand(band)}
                </AppText>
              </Card>
            </RadioOption>
          ))}
        </Row>
        {targetBand !== null && (
          <Button label="Remove target" variant="secondary" onPress={() => saveTarget(null)} />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  option: { flexBasis: '22%', flexGrow: 1 },
  card: { paddingHorizontal: 0 },
});
