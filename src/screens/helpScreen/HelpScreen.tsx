import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Gift from 'lucide-react-native/icons/gift';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/lists/ListGroup';
import { ContactRow } from '@/components/profile/ContactRow';
import { useTranslation } from '@/i18n/useTranslation';

import { HelpTopic } from './HelpTopic';

const TOPICS = [
  { id: 'swapping', icon: ArrowLeftRight },
  { id: 'giving', icon: Gift },
  { id: 'matching', icon: Sparkles },
  { id: 'meeting', icon: ShieldCheck },
  { id: 'prohibited', icon: Ban },
  { id: 'reporting', icon: Flag },
] as const;

export function HelpScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen isScrollable title={t('legal.help.title')}>
      <ListGroup>
        {TOPICS.map(({ id, icon }) => (
          <HelpTopic
            key={id}
            icon={icon}
            title={t(`legal.help.${id}.title`)}
            body={t(`legal.help.${id}.body`)}
          />
        ))}
      </ListGroup>
      <ListGroup title={t('legal.help.needMoreHelp')}>
        <ContactRow />
      </ListGroup>
    </Screen>
  );
}
