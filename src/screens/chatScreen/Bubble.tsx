import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Photo } from '@/components/media/Photo';
import { AppText } from '@/components/text/AppText';
import { cn } from '@/utils/cn';

function getShapeClassName(isOwn: boolean): string {
  return cn('rounded-card', isOwn ? 'rounded-br-md' : 'rounded-bl-md');
}

export function TextBubble({ text, isOwn }: { text: string; isOwn: boolean }): ReactElement {
  return (
    <View
      className={cn(
        'min-h-11 justify-center border px-3.5 py-2',
        getShapeClassName(isOwn),
        isOwn ? 'border-primary bg-primary' : 'border-border bg-surface',
      )}
    >
      <AppText color={isOwn ? 'onPrimary' : 'foreground'}>{text}</AppText>
    </View>
  );
}

export function PhotoBubble({ url, isOwn }: { url: string | null; isOwn: boolean }): ReactElement {
  return <Photo url={url} isPrivate className={cn('h-52 w-52', getShapeClassName(isOwn))} />;
}

export function RemovedBubble({ text, isOwn }: { text: string; isOwn: boolean }): ReactElement {
  return (
    <View
      className={cn(
        'border border-dashed border-border-strong px-3.5 py-2.5',
        getShapeClassName(isOwn),
      )}
    >
      <AppText variant="caption" color="muted">
        {text}
      </AppText>
    </View>
  );
}
