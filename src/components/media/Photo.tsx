import { Image, type ImageContentFit } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useIsOnline } from '@/hooks/useIsOnline';
import { resolveMediaUrl } from '@/services/apis/mediaUrl';
import { useSessionStore } from '@/store/sessionStore';
import { cn } from '@/utils/cn';

import { Icon } from './Icon';

type PhotoProps = {
  /** A path on the API's origin or a local URI. Without one, a placeholder is drawn. */
  url: string | null | undefined;
  /** A smaller, probably cached version that is shown while `url` loads. */
  placeholderUrl?: string | null;
  /** Sets the size and the corner radius. */
  className: string;
  /** Omit it for a photo that repeats the text beside it. */
  accessibilityLabel?: string;
  contentFit?: ImageContentFit;
  /** Sends the session token, which chat photos and report evidence require. */
  isPrivate?: boolean;
  /** Set it to false inside a view that has its own entering animation. */
  fadesIn?: boolean;
  /** Replaces the placeholder icon when `url` fails to load. */
  errorContent?: ReactNode;
};

const FADE_IN_DURATION_MS = 200;

export function Photo({
  url,
  placeholderUrl,
  className,
  accessibilityLabel,
  contentFit = 'cover',
  isPrivate = false,
  fadesIn = true,
  errorContent,
}: PhotoProps): ReactElement {
  const token = useSessionStore((state) => state.token);
  const isReducedMotion = useReducedMotion();
  const [failedUrl, setFailedUrl] = useState<string>();
  const isOnline = useIsOnline();
  const hasFailed = Boolean(url) && url === failedUrl;
  const placeholderIcon = <Icon icon={ImageIcon} color="borderStrong" size={24} />;
  const headers = isPrivate ? { Authorization: `Bearer ${token}` } : undefined;

  return (
    <View
      aria-hidden={accessibilityLabel === undefined}
      className={cn(
        'items-center justify-center overflow-hidden',
        contentFit === 'cover' && 'bg-surface-muted',
        className,
      )}
    >
      {!url && placeholderIcon}
      {hasFailed && (errorContent ?? placeholderIcon)}
      {/* Unmounting a failed image while offline makes it load again on reconnection. */}
      {url && (isOnline || !hasFailed) ? (
        <Image
          source={{ uri: resolveMediaUrl(url), headers }}
          placeholder={placeholderUrl ? { uri: resolveMediaUrl(placeholderUrl) } : undefined}
          placeholderContentFit={contentFit}
          accessible={accessibilityLabel !== undefined}
          accessibilityLabel={accessibilityLabel}
          // Private photos stay off the disk, so that none outlives a sign-out.
          cachePolicy={isPrivate ? 'memory' : 'memory-disk'}
          contentFit={contentFit}
          draggable={false}
          recyclingKey={url}
          transition={fadesIn && !isReducedMotion ? FADE_IN_DURATION_MS : 0}
          onLoad={() => setFailedUrl(undefined)}
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
