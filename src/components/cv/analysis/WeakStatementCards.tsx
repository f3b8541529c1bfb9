import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { COLORS } from '@/constants/colors';
import { describeWeakness, groupRewrites } from '@/domain/cv/analysis/findings';
import { formatCount } from '@/domain/formatting';
import type { CvAnalysisResult, CvWeakStatement } from '@/generated';

import { RewriteText } from '../RewriteText';

const COLLAPSED_COUNT = 1;

type WeakStatementCardProps = { statement: CvWeakStatement; label: string; labelColor: string };

function WeakStatementCard({ statement, label, labelColor }: WeakStatementCardProps): ReactElement {
  const { original, suggestion } = statement;
  return (
    <Card>
      <AppText variant="overline" color={labelColor}>
        {label}
      </AppText>
      <AppText
        aria-label={`You wrote: ${original}`}
        color={COLORS.textSecondary}
        style={!!suggestion && styles.replaced}
      >
        {original}
      </AppText>
      {!!suggestion && (
        <RewriteText aria-label={`Try: ${suggestion}`} text={suggestion} selectable />
      )}
    </Card>
  );
}

type WeakStatementCardsProps = { result: CvAnalysisResult; group: 'scoring' | 'optional' };

export function WeakStatementCards({ result, group }: WeakStatementCardsProps): ReactElement {
  const statements = groupRewrites(result)[group];
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleStatements = isExpanded ? statements : statements.slice(0, COLLAPSED_COUNT);
  const hiddenCount = statements.length - visibleStatements.length;

  return (
    <>
      {visibleStatements.map((statement) => (
        <WeakStatementCard
          key={statement.bulletId}
          statement={statement}
          label={describeWeakness(result, statement)}
          labelColor={group === 'optional' ? COLORS.textSecondary : COLORS.warning}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${formatCount(hiddenCount, 'more rewrite')}`}
          variant="plain"
          isSmall
          trailingIcon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ replaced: { textDecorationLine: 'line-through' } });
