import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/buttons/Button';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { useTranslation } from '@/i18n/useTranslation';
import type { DateTimePickerProps } from '@/services/device';
import { FONT_FAMILIES, RADII } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [texts, setTexts] = useState({
    date: format(value, INPUT_FORMATS.date),
    time: format(value, INPUT_FORMATS.time),
  });
  const title = t(`device.dateTimePicker.${mode}`);
  const selectedValue = parse(
    `${texts.date} ${texts.time}`,
    `${INPUT_FORMATS.date} ${INPUT_FORMATS.time}`,
    value,
  );

  function formatLimit(limit?: Date): string | undefined {
    return limit && mode === 'date' ? format(limit, INPUT_FORMATS.date) : undefined;
  }

  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label={t('common.done')}
          isDisabled={!isValid(selectedValue)}
          onPress={() => onConfirm(selectedValue)}
        />
      }
    >
      <input
        type={mode}
        aria-label={title}
        defaultValue={texts[mode]}
        min={formatLimit(minimumDate)}
        max={formatLimit(maximumDate)}
        style={{
          padding: 14,
          border: `1px solid ${colors.border}`,
          borderRadius: RADII.input,
          background: colors.surface,
          color: colors.foreground,
          font: `18px ${FONT_FAMILIES.medium}`,
        }}
        onChange={(event) => setTexts({ ...texts, [mode]: event.target.value })}
      />
    </BottomSheet>
  );
}
