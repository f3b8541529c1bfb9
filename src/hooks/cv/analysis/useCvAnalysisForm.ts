import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { readCvVersion } from '@/db/cv/cvVersionRepository';
import {
  type CvTarget,
  cvTargetSchema,
  findFileSizeFailure,
  type NewCvAnalysis,
  UNREADABLE_FILE_MESSAGE,
} from '@/domain/cv/analysis/cvAnalysis';
import type { CvVersionSummary } from '@/domain/cv/cvVersion';
import { getFailureMessage } from '@/domain/errors';
import { createFormResolver } from '@/hooks/createFormResolver';
import { useInsertCvAnalysis } from '@/queries/cv/analysis/analyses';
import type { PickedPdf } from '@/services/cv/cvServices';
import { printCv } from '@/services/cv/printCv';
import { playHaptic } from '@/services/haptics';

import { openCvAnalysis } from './openCvAnalysis';
import { useCvEvaluation } from './useCvEvaluation';
import { useQuotaGate } from '../../billing/useQuotaGate';

export type FileProblem = { title: string; cause: string };

type CvAnalysisForm = {
  control: Control<CvTarget>;
  file: PickedPdf | null;
  fileProblem: FileProblem | null;
  hasUnsentJobDescription: boolean;
  isSubmitting: boolean;
  pickFile(): Promise<void>;
  submit(): Promise<void>;
};

const BYTES_PER_BASE64_CHARACTER = 3 / 4;

const NO_FILE_PROBLEM = {
  title: 'Choose your CV first',
  cause: 'It needs to be a PDF of up to 5 MB.',
};
const READ_PROBLEM = {
  title: UNREADABLE_FILE_MESSAGE,
  cause: "We couldn't open it. Save it to your phone, then choose it again.",
};
const PRINT_PROBLEM = {
  title: "We couldn't prepare this CV",
  cause: 'It is still saved. Please try again.',
};

/** With `cv`, that builder version is printed as stored at submission, and no file is picked. */
export function useCvAnalysisForm(initialTarget: CvTarget, cv?: CvVersionSummary): CvAnalysisForm {
  const services = useServices();
  const { database } = useAccount();
  const { ensureQuota } = useQuotaGate('cvAnalyses');
  const insertAnalysis = useInsertCvAnalysis();
  const { evaluate } = useCvEvaluation();
  const [file, setFile] = useState<PickedPdf | null>(null);
  const [fileProblem, setFileProblem] = useState<FileProblem | null>(null);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: createFormResolver(cvTargetSchema),
    defaultValues: initialTarget,
  });

  function reportProblem(problem: FileProblem): void {
    playHaptic('warning');
    setFile(null);
    setFileProblem(problem);
  }

  async function pickFile(): Promise<void> {
    const pickedFile = (await ensureQuota()) ? await services.pickPdf() : null;
    if (!pickedFile) return;
    const failureCode = findFileSizeFailure(pickedFile.fileSizeBytes);
    if (failureCode)
      return reportProblem({
        title: UNREADABLE_FILE_MESSAGE,
        cause: getFailureMessage(failureCode),
      });
    setFile(pickedFile);
    setFileProblem(null);
  }

  async function readSource(): Promise<Omit<NewCvAnalysis, keyof CvTarget> | null> {
    if (cv) {
      const fileBase64 = await printCv(services, await readCvVersion(database, cv.id));
      const fileSizeBytes = Math.round(fileBase64.length * BYTES_PER_BASE64_CHARACTER);
      return { cvId: cv.id, fileName: cv.name, fileSizeBytes, fileBase64 };
    }
    return (
      file && {
        cvId: null,
        fileName: file.fileName,
        fileSizeBytes: file.fileSizeBytes,
        fileBase64: await file.readBase64(),
      }
    );
  }

  async function startAnalysis(target: CvTarget): Promise<void> {
    const source = await readSource();
    if (!source) return reportProblem(NO_FILE_PROBLEM);
    if (!(await ensureQuota())) return;
    const analysisId = await insertAnalysis.mutateAsync({ ...source, ...target });
    evaluate(analysisId);
    openCvAnalysis(analysisId);
    reset(target);
    setFile(null);
    setFileProblem(null);
  }

  const reportFailure = (): void => reportProblem(cv ? PRINT_PROBLEM : READ_PROBLEM);
  return {
    control,
    file,
    fileProblem,
    hasUnsentJobDescription: !!formState.dirtyFields.jobDescription,
    isSubmitting: formState.isSubmitting,
    pickFile: () => pickFile().catch(reportFailure),
    submit: () => handleSubmit(startAnalysis, () => playHaptic('warning'))().catch(reportFailure),
  };
}
