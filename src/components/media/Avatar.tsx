import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { AVATAR_COLORS } from '@/theme/tokens';

import { Photo } from './Photo';

type AvatarProps = { name: string; url?: string | null; size?: number };

const MIN_SIZE_FOR_TWO_INITIALS = 32;

function getInitials(name: string, initialCount: number): string {
  const words = name.trim().split(/\s+/).slice(0, initialCount);
  // Spreading iterates over code points, so an emoji stays whole.
  return words.map((word) => [...word][0]).join('');
}

function getAvatarColor(name: string): string | undefined {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}

export function Avatar({ name, url, size = 40 }: AvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: getAvatarColor(name) }}
    >
      {url ? (
        <Photo url={url} className="h-full w-full" />
      ) : (
        <AppText
          color="onAvatar"
          weight="bold"
          allowFontScaling={false}
          style={{ fontSize: Math.max(11, size * 0.36), lineHeight: size * 0.6 }}
        >
          {getInitials(name, size >= MIN_SIZE_FOR_TWO_INITIALS ? 2 : 1)}
        </AppText>
      )}
    </View>
  );
}
