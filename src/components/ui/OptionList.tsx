import type { ReactElement } from 'react';

import { COLORS } from '@/constants/colors';

import { AppText } from './AppText';
import { Card } from './Card';
import type { Choice, ChoiceProps } from './choice';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { RadioOption } from './RadioOption';
import { Column, Row } from './Stack';

export type DescribedChoice<Value extends string> = Choice<Value> & {
  description: string;
  icon: IconName;
};

export function OptionList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value, Choice<Value> & Partial<DescribedChoice<Value>>>): ReactElement {
  return (
    <Column role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioOption
            key={option.value}
            aria-label={[option.label, option.description].filter(Boolean).join(', ')}
            isSelected={isSelected}
            onSelect={() => onChange(option.value)}
          >
            <Card variant={isSelected ? 'selected' : 'plain'}>
              <Row>
                {option.icon && (
                  <IconBadge icon={option.icon} color={isSelected ? COLORS.brandText : undefined} />
                )}
                <Column gap="none" isFlexible>
                  <AppText variant="row">{option.label}</AppText>
                  {!!option.description && (
                    <AppText variant="secondary">{option.description}</AppText>
                  )}
                </Column>
                {isSelected && <Icon name="checkmark-circle" size={24} color={COLORS.brandText} />}
              </Row>
            </Card>
          </RadioOption>
        );
      })}
    </Column>
  );
}
