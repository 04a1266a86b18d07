import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { RoundButton } from '@/components/buttons/RoundButton';
import { SegmentedControl } from '@/components/inputs/SegmentedControl';
import { useTranslation } from '@/i18n/useTranslation';

const VIEW_MODES = ['list', 'map'] as const;

export type ViewMode = (typeof VIEW_MODES)[number];

type ViewModeToggleProps = {
  value: ViewMode;
  onChange: (viewMode: ViewMode) => void;
  /** Shares the header row, and has priority for its width. */
  areaName: string;
};

const VIEW_MODE_ICONS = { list: LayoutGrid, map: MapIcon };

// Estimated widths of the header row's parts at 100% text size.
const SPACING_WIDTH = 116;
const LABELS_WIDTH = 75;
const AREA_NAME_CHARACTER_WIDTH = 10.5;
const MIN_SPARE_WIDTH_FOR_ICONS = 90;

/** Drops its icons, and then becomes a single button, as the area name needs more width. */
export function ViewModeToggle({ value, onChange, areaName }: ViewModeToggleProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const textWidth = (LABELS_WIDTH + areaName.length * AREA_NAME_CHARACTER_WIDTH) * fontScale;
  const spareWidth = width - SPACING_WIDTH - textWidth;

  if (spareWidth < 0) {
    const otherViewMode = value === 'list' ? 'map' : 'list';
    return (
      <RoundButton
        icon={VIEW_MODE_ICONS[otherViewMode]}
        accessibilityLabel={t(`discover.showViewMode.${otherViewMode}`)}
        onPress={() => onChange(otherViewMode)}
      />
    );
  }
  return (
    <SegmentedControl
      isCompact
      accessibilityLabel={t('discover.viewMode')}
      value={value}
      onChange={onChange}
      options={VIEW_MODES.map((viewMode) => ({
        value: viewMode,
        label: t(`discover.viewModes.${viewMode}`),
        icon: spareWidth >= MIN_SPARE_WIDTH_FOR_ICONS ? VIEW_MODE_ICONS[viewMode] : undefined,
      }))}
    />
  );
}
