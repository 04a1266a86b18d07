import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Gift from 'lucide-react-native/icons/gift';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { DocumentSection } from '@/components/documents/DocumentSection';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/lists/ListGroup';
import { ContactRow } from '@/components/profile/ContactRow';
import { useTranslation } from '@/i18n/useTranslation';

const SECTIONS = [
  { id: 'swapping', icon: ArrowLeftRight },
  { id: 'giving', icon: Gift },
  { id: 'meeting', icon: ShieldCheck },
  { id: 'prohibited', icon: Ban },
  { id: 'reporting', icon: Flag },
] as const;

export function HelpScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen isScrollable title={t('legal.help.title')}>
      <ListGroup>
        {SECTIONS.map(({ id, icon }) => (
          <DocumentSection
            key={id}
            icon={icon}
            title={t(`legal.help.${id}.title`)}
            body={t(`legal.help.${id}.body`)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ContactRow />
      </ListGroup>
    </Screen>
  );
}
