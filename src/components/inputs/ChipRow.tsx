import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

type ChipRowProps = { className?: string; children: ReactNode };

/** Scrolls from edge to edge. Inside padded content, pass `className="-mx-4"`. */
export function ChipRow({ className, children }: ChipRowProps): ReactElement {
  return (
    <View className={className}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 py-[3px]"
      >
        {children}
      </ScrollView>
    </View>
  );
}
