import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/inputs/SegmentedControl';
import { useTranslation } from '@/i18n/useTranslation';

const SECTIONS = ['listings', 'reviews'] as const;

export type ProfileSection = (typeof SECTIONS)[number];

type ProfileSectionPickerProps = {
  value: ProfileSection;
  onChange: (section: ProfileSection) => void;
};

export function ProfileSectionPicker({ value, onChange }: ProfileSectionPickerProps): ReactElement {
  const { t } = useTranslation();

  return (
    <SegmentedControl
      accessibilityLabel={t('profile.sections.label')}
      options={SECTIONS.map((section) => ({
        value: section,
        label: t(`profile.sections.${section}`),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
