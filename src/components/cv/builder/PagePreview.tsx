import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Column } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useCvSelector } from '@/context/cv/CvEditorContext';
import { useServices } from '@/context/ServicesContext';
import { getPageWidthPx } from '@/domain/cv/paper';
import { renderCvHtml } from '@/domain/cv/print/renderCvHtml';
import { CV_TEMPLATES } from '@/domain/cv/print/templates';
import { useCvFonts } from '@/queries/cv/cvFonts';

const MIN_PAGE_HEIGHT = 200;

/** The document that export prints. The zoom button serves users who cannot pinch. */
export function PagePreview(): ReactElement {
  const { HtmlPreview } = useServices();
  const cv = useCvSelector(({ cv: { content, sectionOrder, templateId, paperSize } }) => ({
    content,
    sectionOrder,
    templateId,
    paperSize,
  }));
  const fontsQuery = useCvFonts(CV_TEMPLATES[cv.templateId].typeface);
  const html = useMemo(
    () => fontsQuery.data && renderCvHtml(cv, fontsQuery.data),
    [cv, fontsQuery.data],
  );
  const [isZoomed, setIsZoomed] = useState(false);

  if (!html) {
    return (
      <Column style={styles.fallback}>
        <QueryFallback query={fontsQuery} skeletonHeights={[MIN_PAGE_HEIGHT]} />
      </Column>
    );
  }

  return (
    <View style={styles.page}>
      <ScrollView
        key={String(isZoomed)}
        horizontal
        tabIndex={0}
        scrollEnabled={isZoomed}
        contentContainerStyle={isZoomed ? styles.zoomedContent : styles.fittedContent}
      >
        <HtmlPreview
          html={html}
          pageWidthPx={getPageWidthPx(cv.paperSize)}
          isZoomed={isZoomed}
          accessibilityLabel="Your CV"
        />
      </ScrollView>
      <IconButton
        icon={isZoomed ? 'contract-outline' : 'expand-outline'}
        label={isZoomed ? 'Zoom out' : 'Zoom in'}
        onPress={() => setIsZoomed(!isZoomed)}
        style={styles.zoomButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fallback: { flexGrow: 1 },
  page: {
    flex: 1,
    minHeight: MIN_PAGE_HEIGHT,
    overflow: 'hidden',
    borderRadius: SPACING.sm,
    backgroundColor: COLORS.text,
  },
  fittedContent: { width: '100%' },
  zoomedContent: { width: '220%' },
  zoomButton: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
});
