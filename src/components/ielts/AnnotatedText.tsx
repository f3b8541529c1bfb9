import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import { HighlightedText } from '@/components/ui/HighlightedText';
import { COLORS, getTint } from '@/constants/colors';
import { FONTS } from '@/constants/typography';
import type { IeltsAnnotation } from '@/generated';
import type { AnnotationSelection } from '@/hooks/ielts/useAnnotationSelection';

import { ANNOTATION_CATEGORIES } from './annotationCategories';

type AnnotatedTextProps = {
  text: string;
  selection: AnnotationSelection;
  /** Where `text` starts in the text that the annotations index, if it is only a part of it. */
  startIndex?: number;
};

/** Faults are underlined and strengths are bold, so that colour is not their only mark. */
function getHighlightStyle({ category }: IeltsAnnotation, isSelected: boolean): TextStyle {
  const { color } = ANNOTATION_CATEGORIES[category];
  const emphasis: TextStyle =
    category === 'strength'
      ? { fontFamily: FONTS.bodySemiBold }
      : { textDecorationLine: 'underline', textDecorationColor: color };
  return isSelected
    ? { ...emphasis, backgroundColor: color, color: COLORS.textOnLight }
    : { ...emphasis, backgroundColor: getTint(color) };
}

export function AnnotatedText({
  text,
  selection,
  startIndex = 0,
}: AnnotatedTextProps): ReactElement {
  const highlights = selection.annotations.map((annotation, index) => ({
    startIndex: annotation.startIndex - startIndex,
    endIndex: annotation.endIndex - startIndex,
    style: getHighlightStyle(annotation, index === selection.selectedIndex),
    onPress: () => selection.selectAnnotation(index),
  }));
  return <HighlightedText variant="reading" text={text} highlights={highlights} />;
}
