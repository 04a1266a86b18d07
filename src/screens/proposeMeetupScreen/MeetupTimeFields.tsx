import { useField } from 'formik';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { SelectField } from '@/components/inputs/SelectField';
import { useFormatters } from '@/i18n/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import { useAdapters, type DateTimePickerProps } from '@/services/device';

import { getLatestMeetupTime } from './useMeetupForm';

type PickerOptions = Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'>;

/** Two fields over the form's one `scheduledAt` value, both in the device's time zone. */
export function MeetupTimeFields(): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatClockTime } = useFormatters();
  const { DateTimePicker } = useAdapters();
  const [field, meta, helpers] = useField<Date>('scheduledAt');
  const [pickerOptions, setPickerOptions] = useState<PickerOptions | null>(null);

  function openPicker(options: PickerOptions): void {
    Keyboard.dismiss();
    setPickerOptions(options);
  }

  function selectTime(time: Date): void {
    setPickerOptions(null);
    void helpers.setValue(time);
  }

  return (
    <>
      <SelectField
        label={t('meetups.form.date')}
        placeholder={t('meetups.form.date')}
        valueLabel={formatDay(field.value)}
        icon={Calendar}
        onPress={() =>
          openPicker({ mode: 'date', minimumDate: new Date(), maximumDate: getLatestMeetupTime() })
        }
      />
      <SelectField
        label={t('meetups.form.time')}
        placeholder={t('meetups.form.time')}
        valueLabel={formatClockTime(field.value)}
        icon={Clock}
        error={meta.error}
        onPress={() => openPicker({ mode: 'time' })}
      />
      {pickerOptions && (
        <DateTimePicker
          {...pickerOptions}
          value={field.value}
          onConfirm={selectTime}
          onCancel={() => setPickerOptions(null)}
        />
      )}
    </>
  );
}
