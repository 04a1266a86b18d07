import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { useTranslation } from '@/i18n/useTranslation';
import type { DateTimePickerProps } from '@/services/device';
import { useTheme } from '@/theme/useTheme';

function AndroidPickerDialog({ onConfirm, onCancel, ...options }: DateTimePickerProps): null {
  const { mode } = options;

  // Opening again on every render would reset what the user has selected in the dialog.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...options,
      is24Hour: true,
      onValueChange: (_event, value) => onConfirm(value),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosPickerSheet({
  value,
  onConfirm,
  onCancel,
  ...options
}: DateTimePickerProps): ReactElement {
  const { t, locale } = useTranslation();
  const { colorScheme, colors } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <BottomSheet
      isVisible
      title={t(`device.dateTimePicker.${options.mode}`)}
      onClose={onCancel}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(selectedValue)} />}
    >
      <View className="items-center">
        <DateTimePicker
          {...options}
          testID="date-time-picker"
          value={selectedValue}
          display={options.mode === 'date' ? 'inline' : 'spinner'}
          locale={locale}
          themeVariant={colorScheme}
          accentColor={colors.primary}
          onValueChange={(_event, changedValue) => setSelectedValue(changedValue)}
        />
      </View>
    </BottomSheet>
  );
}

export const NativeDateTimePicker = Platform.OS === 'ios' ? IosPickerSheet : AndroidPickerDialog;
