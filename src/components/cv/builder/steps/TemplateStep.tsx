import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RadioOption } from '@/components/ui/RadioOption';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column, Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/layout';
import { useCvEditor, useCvSelector } from '@/context/cv/CvEditorContext';
import { CV_TEMPLATE_IDS, type CvBodySection, SECTION_TITLES } from '@/domain/cv/cvVersion';
import { CV_TEMPLATES } from '@/domain/cv/print/templates';

import { CvThumbnail } from '../../CvThumbnail';
import { BuilderScreen } from '../BuilderScreen';
import { type DragHandleRenderer, SortableList } from '../SortableList';
import { SortableRow } from '../SortableRow';

function TemplateOptions(): ReactElement {
  const editor = useCvEditor();
  const selectedId = useCvSelector(({ cv }) => cv.templateId);

  return (
    <Column gap="sm">
      <Row gap="sm" role="radiogroup" aria-label="Template">
        {CV_TEMPLATE_IDS.map((templateId) => (
          <RadioOption
            key={templateId}
            aria-label={`${CV_TEMPLATES[templateId].label}, ${CV_TEMPLATES[templateId].description}`}
            isSelected={templateId === selectedId}
            onSelect={() => editor.edit((cv) => ({ ...cv, templateId }))}
            style={styles.option}
          >
            <Card variant={templateId === selectedId ? 'selected' : 'plain'} style={styles.card}>
              <CvThumbnail templateId={templateId} width={76} />
              <AppText variant="buttonSmall">{CV_TEMPLATES[templateId].label}</AppText>
            </Card>
          </RadioOption>
        ))}
      </Row>
      <AppText variant="secondary" isCentered>
        {CV_TEMPLATES[selectedId].description}
      </AppText>
    </Column>
  );
}

function SectionRow({
  section,
  renderDragHandle,
}: {
  section: CvBodySection;
  renderDragHandle: DragHandleRenderer;
}): ReactElement {
  const isEmpty = useCvSelector(({ cv }) => cv.content[section].length === 0);
  return (
    <SortableRow
      title={SECTION_TITLES[section]}
      note={isEmpty ? 'Empty, so not printed' : undefined}
    >
      {renderDragHandle(SECTION_TITLES[section])}
    </SortableRow>
  );
}

export function TemplateStep({ introduction }: { introduction: ReactElement }): ReactElement {
  return (
    <BuilderScreen isScrollable={false}>
      <SortableList
        listPath="sectionOrder"
        header={
          <Column>
            {introduction}
            <TemplateOptions />
            <SectionHeader title="Section order" />
          </Column>
        }
        renderItem={(section, renderDragHandle) => (
          <SectionRow section={section as CvBodySection} renderDragHandle={renderDragHandle} />
        )}
      />
    </BuilderScreen>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1 },
  card: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
  },
});
