import { type ReactElement, type ReactNode, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { type CvEntry, ENTRY_SECTIONS, joinParts, toEntryView } from '@/domain/cv/cvEntries';
import { SECTION_TITLES } from '@/domain/cv/cvVersion';
import { formatCount } from '@/domain/formatting';
import type { CvAnalysisResult } from '@/generated';

const VIEW_OPTIONS = [
  { value: 'fields', label: 'Fields' },
  { value: 'text', label: 'Plain text' },
];

function FieldCard({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card>
      <AppText variant="overline" role="heading" color={COLORS.cv}>
        {title}
      </AppText>
      {children}
    </Card>
  );
}

function ContactField({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column gap="none" accessible>
      <AppText variant="secondary">{label}</AppText>
      <AppText color={value ? COLORS.text : COLORS.warning}>{value || 'Not found'}</AppText>
    </Column>
  );
}

function EntryItem({ entry }: { entry: CvEntry }): ReactElement {
  const { title, subtitle, location, url, dates, bullets } = toEntryView(entry);
  const bulletCountText = bullets.length > 0 ? formatCount(bullets.length, 'bullet point') : '';
  const details = joinParts(
    [joinParts([subtitle, location, url]), joinParts([dates, bulletCountText])],
    '\n',
  );
  return (
    <Column gap="none" accessible>
      <AppText variant="bodyStrong" color={title ? COLORS.text : COLORS.warning}>
        {title || 'No title found'}
      </AppText>
      {!!details && <AppText variant="secondary">{details}</AppText>}
    </Column>
  );
}

function ParsedFields({
  result: { parsedCv, unassignedText },
}: {
  result: CvAnalysisResult;
}): ReactElement {
  const { contact, summary, skills } = parsedCv;
  return (
    <>
      <FieldCard title="Contact">
        <ContactField label="Name" value={contact.name} />
        <ContactField label="Email" value={contact.email} />
        <ContactField label="Phone" value={contact.phone} />
        <ContactField label="Location" value={contact.location} />
      </FieldCard>
      {!!summary && (
        <FieldCard title={SECTION_TITLES.summary}>
          <AppText>{summary}</AppText>
        </FieldCard>
      )}
      {ENTRY_SECTIONS.filter((section) => parsedCv[section].length > 0).map((section) => (
        <FieldCard key={section} title={SECTION_TITLES[section]}>
          {parsedCv[section].map((entry) => (
            <EntryItem key={entry.id} entry={entry} />
          ))}
        </FieldCard>
      ))}
      {skills.length > 0 && (
        <FieldCard title={SECTION_TITLES.skills}>
          <Row gap="sm" isWrapping>
            {skills.map((skill) => (
              <Chip key={skill.id} label={skill.text} />
            ))}
          </Row>
        </FieldCard>
      )}
      {unassignedText.length > 0 && (
        <FieldCard title="Not placed">
          <AppText variant="secondary">
            This text fitted no field. If you import the CV, you choose where it goes.
          </AppText>
          <AppText>{unassignedText.map((item) => item.text).join('\n')}</AppText>
        </FieldCard>
      )}
    </>
  );
}

export function ParsedCvView({ result }: { result: CvAnalysisResult }): ReactElement {
  const [view, setView] = useState('fields');
  return (
    <>
      <AppText color={COLORS.textSecondary}>
        Hiring software drops the design and keeps this. If something is wrong here, it may be wrong
        there too.
      </AppText>
      <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      {view === 'fields' ? (
        <ParsedFields result={result} />
      ) : (
        <Card>
          <AppText selectable>{result.extractedText}</AppText>
        </Card>
      )}
    </>
  );
}
