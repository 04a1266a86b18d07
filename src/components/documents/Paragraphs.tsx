import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { cn } from '@/utils/cn';

type ParagraphsProps = {
  /** A line break starts a new paragraph. */
  text: string;
  className?: string;
};

export function Paragraphs({ text, className }: ParagraphsProps): ReactElement {
  return (
    <View className={cn('gap-2', className)}>
      {text.split('\n').map((paragraph) => (
        <AppText key={paragraph} color="muted">
          {paragraph}
        </AppText>
      ))}
    </View>
  );
}
