import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useCvEditor, useCvSelector } from '@/context/cv/CvEditorContext';
import { type CvEntry, hasText, joinParts, toEntryView } from '@/domain/cv/cvEntries';
import { type CvPath, getValue, isWithinPath } from '@/domain/cv/cvPath';

import { RewriteText } from '../RewriteText';
import type { DragHandleRenderer } from './SortableList';

type EntryCardProps = {
  entryPath: CvPath;
  fallbackTitle: string;
  renderDragHandle: DragHandleRenderer;
};

const MAX_BULLET_COUNT = 3;

export function EntryCard({
  entryPath,
  fallbackTitle,
  renderDragHandle,
}: EntryCardProps): ReactElement | null {
  const editor = useCvEditor();
  const { entry, issueMessage } = useCvSelector(({ cv, issues }) => ({
    entry: getValue(cv, entryPath) as CvEntry | undefined,
    issueMessage: issues.find((issue) => isWithinPath(issue.path, entryPath))?.message,
  }));
  if (!entry) return null;

  const view = toEntryView(entry);
  const title = view.title.trim() || fallbackTitle;
  const details = joinParts([view.subtitle, view.url, view.dates]);
  const bullets = view.bullets.filter(hasText);

  return (
    <Card style={[styles.card, !!issueMessage && styles.invalidCard]}>
      <Touchable
        aria-label={joinParts([`Edit ${title}`, details, issueMessage ?? ''], ', ')}
        onPress={() => editor.openEntry(entryPath)}
        style={styles.content}
      >
        <View style={styles.heading}>
          <AppText variant="row">{title}</AppText>
          {!!details && <AppText variant="secondary">{details}</AppText>}
        </View>
        {bullets.slice(0, MAX_BULLET_COUNT).map(({ id, text }) => (
          <Row key={id} gap="sm" align="flex-start">
            <AppText color={COLORS.textSecondary}>•</AppText>
            {/* Bracketed text in an entry without issues is the user's own, so it is not coloured. */}
            <RewriteText
              text={text}
              originalText={issueMessage ? '' : text}
              numberOfLines={2}
              style={styles.text}
            />
          </Row>
        ))}
        {bullets.length > MAX_BULLET_COUNT && (
          <AppText variant="secondary">{`and ${bullets.length - MAX_BULLET_COUNT} more`}</AppText>
        )}
        {!!issueMessage && (
          <Row gap="xs" align="flex-start">
            <Icon name="alert-circle-outline" size={17} color={COLORS.danger} />
            <AppText variant="secondary" color={COLORS.danger} style={styles.text}>
              {issueMessage}
            </AppText>
          </Row>
        )}
      </Touchable>
      <View style={styles.handle}>{renderDragHandle(title)}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  invalidCard: { borderColor: COLORS.danger },
  content: { gap: 6, padding: SPACING.lg },
  heading: { paddingRight: SPACING.xxl },
  text: { flex: 1 },
  handle: { position: 'absolute', top: 6, right: SPACING.xs },
});
