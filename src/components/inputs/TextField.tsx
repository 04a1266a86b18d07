import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { SectionLabel } from '@/components/text/SectionLabel';
import { cn } from '@/utils/cn';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';

export type TextFieldProps = AppTextInputProps & {
  label: string;
  error?: string;
  /** Shown under the field while there is no error. */
  hint?: string;
  /** Shown opposite the label, instead of the counter. */
  labelAccessory?: ReactNode;
  /** Shows the length of `value` out of `maxLength`. */
  showsCounter?: boolean;
};

export function TextField({
  label,
  error,
  hint,
  labelAccessory,
  showsCounter = false,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const { value = '', maxLength, multiline } = inputProps;
  const counter = showsCounter ? `${value.length} / ${maxLength}` : undefined;
  const validBorderClassName = isFocused ? 'border-primary' : 'border-border';

  return (
    <View className={cn('gap-2', className)}>
      <SectionLabel label={label} trailing={labelAccessory || counter} />
      <AppTextInput
        accessibilityLabel={label}
        textAlignVertical={multiline ? 'top' : 'center'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={cn(
          'rounded-input border-[1.5px] bg-surface px-4 py-3',
          multiline ? 'max-h-48 min-h-28' : 'min-h-[52px]',
          error ? 'border-danger' : validBorderClassName,
        )}
        {...inputProps}
      />
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
