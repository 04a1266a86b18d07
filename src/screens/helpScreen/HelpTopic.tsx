import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';

import { PressableSurface } from '@/components/buttons/PressableSurface';
import { Paragraphs } from '@/components/documents/Paragraphs';
import { RowContent } from '@/components/lists/RowContent';
import { Icon } from '@/components/media/Icon';

type HelpTopicProps = { icon: LucideIcon; title: string; body: string };

export function HelpTopic({ icon, title, body }: HelpTopicProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <PressableSurface
        accessibilityLabel={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <RowContent icon={icon} title={title}>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="muted" size={18} />
        </RowContent>
      </PressableSurface>
      {isExpanded && <Paragraphs text={body} className="px-4 pb-4" />}
    </>
  );
}
