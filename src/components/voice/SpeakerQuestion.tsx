import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Orb } from '@/components/ui/Orb';
import { Row } from '@/components/ui/Stack';
import { FONTS } from '@/constants/typography';

type SpeakerQuestionProps = { speakerName: string; question: string };

/** The question above the transcript while the user answers it. */
export function SpeakerQuestion({ speakerName, question }: SpeakerQuestionProps): ReactElement {
  return (
    <Row align="flex-start">
      <Orb name={speakerName} size={40} />
      <AppText style={styles.question}>{question}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  question: {
    flex: 1,
    alignSelf: 'center',
    fontFamily: FONTS.display,
    fontSize: 19,
    lineHeight: 26,
  },
});
