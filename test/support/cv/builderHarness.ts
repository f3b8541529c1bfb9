import { fireEvent, screen } from '@testing-library/react-native';

import { findCvVersion, insertCvVersion } from '@/db/cv/cvVersionRepository';
import type { CvVersion } from '@/domain/cv/cvVersion';
import type { CvStep } from '@/generated';

import { buildCvVersion, TYPICAL_CV_CONTENT } from './sampleCvs';
import { createTestApp, pressButton } from '../testApp';

/** Opens the builder on a stored CV, which has the typical content unless `overrides` replaces it. */
export async function launchBuilder(
  step: CvStep,
  overrides: Partial<CvVersion> = {},
  appOptions = {},
) {
  const app = await createTestApp(appOptions);
  const cvId = await insertCvVersion(
    app.database,
    buildCvVersion({ content: TYPICAL_CV_CONTENT, ...overrides }),
  );
  const launchBuilder = () => app.launch(`/cv/builder/${cvId}?step=${step}`);
  await launchBuilder();
  await screen.findByRole('button', { name: /^All steps/ });
  return { ...app, cvId, launchBuilder, readCv: () => findCvVersion(app.database, cvId) };
}

export async function goToStep(title: string) {
  await pressButton(/^All steps/);
  await pressButton(new RegExp(`^${title}, (Complete|Needs|Not done)`));
}

/**
 * Types one character into a field and counts the elements that render, which are those that
 * receive a new props object.
 */
export function countKeystrokeRenders(label: string) {
  const input = screen.getByLabelText(label);
  const listElements = (root = screen.UNSAFE_root) => root.findAll(() => true);
  const propsByElement = new Map(listElements().map((element) => [element, element.props]));
  const field = listElements().find(
    (element) => element.props.path && element.props.label === label,
  );

  fireEvent.changeText(input, `${input.props.value}s`);

  const fieldElements = new Set(listElements(field));
  const rendered = listElements().filter(
    (element) => propsByElement.get(element) !== element.props,
  );
  const insideFieldCount = rendered.filter((element) => fieldElements.has(element)).length;
  return {
    totalCount: propsByElement.size,
    insideFieldCount,
    outsideFieldCount: rendered.length - insideFieldCount,
  };
}
