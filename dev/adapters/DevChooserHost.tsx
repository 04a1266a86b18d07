import type { ReactElement } from 'react';
import { Image, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import { COLORS, FONT_FAMILIES, RADII } from '@/theme/tokens';

import { useChooserStore, type ChooserOption } from './chooser';

const colors = COLORS.light;

type OptionButtonProps = {
  option: Omit<ChooserOption<unknown>, 'value'>;
  onPress: () => void;
};

function OptionButton({
  option: { label, description, imageUrl },
  onPress,
}: OptionButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={imageUrl ? styles.tile : styles.row}
      onPress={onPress}
    >
      {imageUrl ? (
        <Image source={{ uri: imageUrl }} style={styles.image} />
      ) : (
        <Text style={styles.label}>{label}</Text>
      )}
      {description && <Text style={styles.description}>{description}</Text>}
    </Pressable>
  );
}

/** Draws the request of `showChooser` above the app. */
export function DevChooserHost(): ReactElement | null {
  const request = useChooserStore((state) => state.request);
  if (request === null) {
    return null;
  }

  return (
    <View style={styles.backdrop}>
      <View role="dialog" aria-label={request.title} style={styles.dialog}>
        <Text style={styles.title}>{request.title}</Text>
        <Text style={styles.description}>Development stand-in</Text>
        <ScrollView contentContainerStyle={styles.options}>
          {request.options.map((option, index) => (
            <OptionButton
              key={option.label}
              option={option}
              onPress={() => request.select(index)}
            />
          ))}
        </ScrollView>
        <OptionButton option={{ label: 'Cancel' }} onPress={() => request.select(null)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: 16,
    backgroundColor: 'rgba(0, 0, 0, 0.55)',
  },
  dialog: {
    maxHeight: '85%',
    padding: 16,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingVertical: 12 },
  row: {
    width: '100%',
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceMuted,
  },
  tile: { flexBasis: '22%', flexGrow: 1, maxWidth: '25%', aspectRatio: 1 },
  image: { flex: 1, borderRadius: 12 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 18, color: colors.foreground },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: 15, color: colors.foreground },
  description: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, color: colors.muted },
});
