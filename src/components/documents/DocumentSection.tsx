import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';

import { Paragraphs } from './Paragraphs';

export type DocumentSectionProps = { title: string; body: string };

/** A titled passage of Terms, Privacy or About. */
export function DocumentSection({ title, body }: DocumentSectionProps): ReactElement {
  return (
    <View className="gap-2 p-4">
      <AppText variant="heading">{title}</AppText>
      <Paragraphs text={body} />
    </View>
  );
}
