import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { RoundButton } from '@/components/buttons/RoundButton';
import { Icon } from '@/components/media/Icon';
import { useTranslation } from '@/i18n/useTranslation';
import { cn } from '@/utils/cn';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';

type SearchFieldProps = Omit<AppTextInputProps, 'onFocus' | 'onBlur'> & {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
};

export function SearchField({ className, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      className={cn(
        'flex-row items-center gap-2 rounded-full border bg-surface pl-4',
        isFocused ? 'border-primary' : 'border-border',
        className,
      )}
    >
      <Icon icon={Search} color="muted" />
      <AppTextInput
        role="searchbox"
        accessibilityLabel={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className="min-h-11 min-w-0 flex-1 py-2"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <RoundButton
          icon={X}
          variant="plain"
          size="small"
          accessibilityLabel={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
