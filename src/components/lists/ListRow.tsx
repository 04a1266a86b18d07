import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';

import { PressableSurface } from '@/components/buttons/PressableSurface';
import { Spinner } from '@/components/feedback/Spinner';
import { Icon } from '@/components/media/Icon';

import { RadioMark } from './RadioMark';
import { RowContent, type RowContentProps } from './RowContent';

type ListRowProps = RowContentProps & {
  trailing?: ReactNode;
  /** When defined, the row is a radio button. */
  isSelected?: boolean;
  isLoading?: boolean;
  /** Set it to false for a row that acts in place instead of opening a screen. */
  showsChevron?: boolean;
  onPress?: () => void;
};

export function ListRow({
  trailing,
  isSelected,
  isLoading = false,
  onPress,
  showsChevron = onPress !== undefined && isSelected === undefined,
  ...contentProps
}: ListRowProps): ReactElement {
  const { title, subtitle, leading } = contentProps;
  const label = subtitle ? `${title}, ${subtitle}` : title;
  const hasCustomContent = Boolean(leading || trailing);
  const content = (
    <RowContent {...contentProps}>
      {trailing}
      {isLoading && <Spinner />}
      {!isLoading && isSelected !== undefined && <RadioMark isSelected={isSelected} />}
      {!isLoading && showsChevron && <Icon icon={ChevronRight} color="muted" size={18} />}
    </RowContent>
  );

  if (!onPress) return content;

  return (
    <PressableSurface
      role={isSelected === undefined ? 'button' : 'radio'}
      isLabeledByContent
      accessibilityLabel={hasCustomContent ? undefined : label}
      aria-busy={isLoading}
      aria-checked={isSelected}
      disabled={isLoading}
      onPress={() => onPress()}
    >
      {content}
    </PressableSurface>
  );
}
