import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { SegmentedControl } from '@/components/inputs/SegmentedControl';
import { useTranslation } from '@/i18n/useTranslation';

export type ViewMode = 'list' | 'map';

type ViewModeToggleProps = { value: ViewMode; onChange: (viewMode: ViewMode) => void };

/** In a narrower window, or with larger text, the area name needs the room. */
const MIN_WIDTH_FOR_ICONS = 370;

export function ViewModeToggle({ value, onChange }: ViewModeToggleProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const showsIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;

  return (
    <SegmentedControl<ViewMode>
      isCompact
      accessibilityLabel={t('discover.viewMode')}
      value={value}
      onChange={onChange}
      options={[
        {
          value: 'list',
          label: t('discover.viewModes.list'),
          icon: showsIcons ? LayoutGrid : undefined,
        },
        {
          value: 'map',
          label: t('discover.viewModes.map'),
          icon: showsIcons ? MapIcon : undefined,
        },
      ]}
    />
  );
}
