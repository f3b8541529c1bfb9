import type { ReactElement } from 'react';

import { CONTACT_FIELDS } from '@/content/cv/entryForms';

import { BuilderScreen } from '../BuilderScreen';
import { CvTextFields } from '../CvTextField';
import { TextItemFields } from '../TextItemFields';

export function ContactStep({ introduction }: { introduction: ReactElement }): ReactElement {
  return (
    <BuilderScreen>
      {introduction}
      <CvTextFields parentPath="content/contact" fields={CONTACT_FIELDS} />
      <TextItemFields
        listPath="content/contact/links"
        noun="link"
        label="Link"
        placeholder="Your profile or portfolio"
        inputKind="url"
      />
    </BuilderScreen>
  );
}
