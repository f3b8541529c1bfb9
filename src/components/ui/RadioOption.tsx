import type { ReactElement } from 'react';

import { playHaptic } from '@/services/haptics';

import { Touchable, type TouchableProps } from './Touchable';

type RadioOptionProps = Omit<TouchableProps, 'onPress'> & { isSelected: boolean; onSelect(): void };

/** The behaviour of one choice among several. Its children give it a look. */
export function RadioOption({ isSelected, onSelect, ...props }: RadioOptionProps): ReactElement {
  function handlePress(): void {
    playHaptic('selection');
    onSelect();
  }
  return <Touchable role="radio" aria-checked={isSelected} onPress={handlePress} {...props} />;
}
