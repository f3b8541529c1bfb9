import type { ReactElement } from 'react';

import { ChipButton } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';

import { Transcript } from '../Transcript';
import { useJoinedInterview } from './SessionContext';

/** The transcript so far, in which spoken answers can be corrected. */
export function SessionTranscript(): ReactElement {
  const { state, openSheet } = useJoinedInterview();
  return (
    <Transcript
      session={state.session}
      renderAnswerAction={({ metrics, index }) =>
        metrics && (
          <Row>
            <ChipButton
              icon="pencil"
              label="Correct a word"
              onPress={() => openSheet({ kind: 'correction', turnIndex: index })}
            />
          </Row>
        )
      }
    />
  );
}
