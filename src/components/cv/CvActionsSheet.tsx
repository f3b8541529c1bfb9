import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import {
  CV_LIMIT_MESSAGE,
  type CvDetails,
  type CvVersionSummary,
  getUniqueCvName,
  MAX_CV_VERSION_COUNT,
} from '@/domain/cv/cvVersion';
import { openCvBuilder } from '@/hooks/cv/openCvBuilder';
import {
  useDeleteCvVersion,
  useDuplicateCvVersion,
  useUpdateCvDetails,
} from '@/queries/cv/cvVersions';

import { CvDetailsForm } from './CvDetailsForm';

type CvActionsSheetProps = { cv: CvVersionSummary; allNames: string[]; onClose(): void };

type SheetView = 'menu' | 'tailor' | 'rename' | 'target' | 'delete';

const VIEW_TITLES = {
  tailor: 'Tailor for a job',
  rename: 'Rename',
  target: 'Role and job advert',
  delete: 'Delete this CV?',
};

/** One sheet changes its content, because iOS cannot present a modal while it dismisses another. */
export function CvActionsSheet({ cv, allNames, onClose }: CvActionsSheetProps): ReactElement {
  const [view, setView] = useState<SheetView>('menu');
  const [isFormDirty, setIsFormDirty] = useState(false);
  const duplication = useDuplicateCvVersion(cv.id);
  const update = useUpdateCvDetails(cv.id);
  const deletion = useDeleteCvVersion();
  const { name, targetRole, jobDescription } = cv;
  const isAtLimit = allNames.length >= MAX_CV_VERSION_COUNT;

  // The query client shows a failure as a toast.
  const duplicateCv = (): Promise<void> =>
    duplication.mutateAsync({ name: `${name} copy` }).then(onClose, onClose);
  const deleteCv = (): Promise<void> => deletion.mutateAsync(cv.id).then(onClose, onClose);

  async function tailorCv(details: CvDetails): Promise<void> {
    const copyId = await duplication.mutateAsync(details);
    onClose();
    openCvBuilder(copyId, 'preview');
  }

  function openInterviewSetup(): void {
    onClose();
    router.navigate({ pathname: '/interview/setup', params: { cvId: cv.id } });
  }

  return (
    <Sheet
      title={view === 'menu' ? name : VIEW_TITLES[view]}
      isOpen
      hasUnsavedChanges={isFormDirty}
      onClose={onClose}
    >
      {view === 'menu' && (
        <Column gap="sm">
          {isAtLimit && <Banner tone="warning" message={CV_LIMIT_MESSAGE} />}
          <ListRow
            icon="color-wand-outline"
            iconColor={COLORS.cv}
            title={VIEW_TITLES.tailor}
            subtitle="A copy aimed at one advert"
            isDisabled={isAtLimit}
            onPress={() => setView('tailor')}
          />
          <ListRow
            icon="mic-outline"
            iconColor={COLORS.brandText}
            title="Practise an interview"
            subtitle="With questions about this CV"
            onPress={openInterviewSetup}
          />
          <ListRow
            icon="copy-outline"
            title="Duplicate"
            isDisabled={isAtLimit}
            onPress={duplicateCv}
          />
          <ListRow icon="pencil-outline" title="Rename" onPress={() => setView('rename')} />
          <ListRow
            icon="briefcase-outline"
            title={VIEW_TITLES.target}
            onPress={() => setView('target')}
          />
          <ListRow
            icon="trash-outline"
            title="Delete"
            isDestructive
            onPress={() => setView('delete')}
          />
        </Column>
      )}
      {view === 'tailor' && (
        <CvDetailsForm
          fields={['name', 'targetRole', 'jobDescription']}
          initialDetails={{
            name: getUniqueCvName(`${name} tailored`, allNames),
            targetRole,
            jobDescription: '',
          }}
          takenNames={allNames}
          isJobDescriptionRequired
          submitLabel="Create tailored copy"
          onDirtyChange={setIsFormDirty}
          onSubmit={tailorCv}
        />
      )}
      {(view === 'rename' || view === 'target') && (
        <CvDetailsForm
          fields={view === 'rename' ? ['name'] : ['targetRole', 'jobDescription']}
          initialDetails={{ name, targetRole, jobDescription }}
          takenNames={allNames.filter((otherName) => otherName !== name)}
          submitLabel="Save"
          onDirtyChange={setIsFormDirty}
          onSubmit={(details) => update.mutateAsync(details).then(onClose)}
        />
      )}
      {view === 'delete' && (
        <>
          <AppText
            color={COLORS.textSecondary}
          >{`“${name}” will be removed from this phone. You can't undo this.`}</AppText>
          <Button label="Delete CV" variant="danger" onPress={deleteCv} />
          <Button label="Cancel" variant="secondary" onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
