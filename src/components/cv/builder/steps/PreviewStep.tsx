import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { TONES } from '@/components/ui/tones';
import { SPACING } from '@/constants/layout';
import { STEP_TITLES } from '@/content/cv/stepContent';
import { useCvEditor, useCvSelector } from '@/context/cv/CvEditorContext';
import { getPathStep } from '@/domain/cv/cvSteps';
import { CV_TEMPLATE_IDS } from '@/domain/cv/cvVersion';
import { PAPER_FORMATS } from '@/domain/cv/paper';
import { CV_TEMPLATES } from '@/domain/cv/print/templates';
import type { CvAssistant } from '@/hooks/cv/useCvAssistant';
import { useCvExport } from '@/hooks/cv/useCvExport';
import type { CvEditorState } from '@/stores/cv/CvEditor';

import { BuilderScreen } from '../BuilderScreen';
import { PagePreview } from '../PagePreview';
import { PreviewActions } from '../PreviewActions';
import { UnassignedTextNotice } from '../UnassignedTextNotice';

const TEMPLATE_OPTIONS = CV_TEMPLATE_IDS.map((value) => ({
  value,
  label: CV_TEMPLATES[value].label,
}));

function PaperSizeButton(): ReactElement {
  const editor = useCvEditor();
  const paperSize = useCvSelector(({ cv }) => cv.paperSize);
  const otherSize = paperSize === 'a4' ? 'letter' : 'a4';

  return (
    <Button
      label={PAPER_FORMATS[paperSize].label}
      accessibilityLabel={`${PAPER_FORMATS[paperSize].label} paper, change to ${PAPER_FORMATS[otherSize].label}`}
      variant="secondary"
      isSmall
      onPress={() => editor.edit((cv) => ({ ...cv, paperSize: otherSize }))}
    />
  );
}

function selectExportWarning({ cv, issues: [issue] }: CvEditorState): string | undefined {
  if (issue) return `${STEP_TITLES[getPathStep(issue.path)]} needs attention`;
  return cv.unassignedText.length > 0 ? 'Some imported text is not in the PDF' : undefined;
}

function ExportReadiness(): ReactElement {
  const warning = useCvSelector(selectExportWarning);
  const { icon, color } = TONES[warning ? 'warning' : 'success'];

  return (
    <Row gap="xs" justify="center">
      <Icon name={icon} size={17} color={color} />
      <AppText variant="secondary" color={color} style={styles.readiness}>
        {warning ?? 'Ready to export'}
      </AppText>
    </Row>
  );
}

export function PreviewStep({ assistant }: { assistant: CvAssistant }): ReactElement {
  const editor = useCvEditor();
  const templateId = useCvSelector(({ cv }) => cv.templateId);
  const { exportCv, isExporting, hasFailed } = useCvExport();

  return (
    <BuilderScreen
      headerAccessory={<PaperSizeButton />}
      action={
        <Button
          label="Export PDF"
          trailingIcon="share-outline"
          isLoading={isExporting}
          onPress={exportCv}
        />
      }
    >
      <Column gap="sm" style={styles.content}>
        <SegmentedControl
          label="Template"
          options={TEMPLATE_OPTIONS}
          value={templateId}
          onChange={(value) => editor.edit((cv) => ({ ...cv, templateId: value }))}
        />
        <UnassignedTextNotice />
        <PagePreview />
        {hasFailed ? (
          <Banner
            tone="error"
            message="We couldn't make the PDF. Your CV is saved, so try again."
          />
        ) : (
          <ExportReadiness />
        )}
        <PreviewActions assistant={assistant} />
      </Column>
    </BuilderScreen>
  );
}

const styles = StyleSheet.create({
  // The page takes the screen's vertical padding, and the step scrolls only when it cannot fit.
  content: { flexGrow: 1, marginTop: -SPACING.sm, marginBottom: -SPACING.xxl },
  readiness: { flexShrink: 1 },
});
