import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/lists/ListGroup';
import { ContactRow } from '@/components/profile/ContactRow';
import { AppText } from '@/components/text/AppText';

import { DocumentSection, type DocumentSectionProps } from './DocumentSection';

type DocumentScreenProps = {
  title: string;
  introduction: string;
  sections: DocumentSectionProps[];
};

/** The layout of Terms and Privacy, which end with the contact address. */
export function DocumentScreen({
  title,
  introduction,
  sections,
}: DocumentScreenProps): ReactElement {
  return (
    <Screen isScrollable title={title}>
      <AppText color="muted">{introduction}</AppText>
      <ListGroup>
        {sections.map((section) => (
          <DocumentSection key={section.title} {...section} />
        ))}
      </ListGroup>
      <ListGroup>
        <ContactRow />
      </ListGroup>
    </Screen>
  );
}
