import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Icon } from '@/components/media/Icon';
import { AppText } from '@/components/text/AppText';
import { FLOATING_SHADOW } from '@/theme/tokens';
import { cn } from '@/utils/cn';

const TOAST_ICONS = {
  success: { icon: CircleCheck, color: 'primary' },
  info: { icon: Info, color: 'primary' },
  error: { icon: CircleAlert, color: 'danger' },
} as const;

export type ToastTone = keyof typeof TOAST_ICONS;

function renderToast(type: ToastTone, params: ToastConfigParams<unknown>): ReactElement | null {
  if (!params.text1) return null;

  // The library keeps a dismissed toast mounted above the top edge of the screen.
  return (
    <View aria-hidden={!params.isVisible} pointerEvents="none" className="w-full px-4">
      <View
        role="alert"
        className={cn(
          'flex-row items-center gap-3 rounded-input border-[1.5px] bg-surface px-4 py-3.5',
          type === 'error' ? 'border-danger' : 'border-primary',
        )}
        style={{ boxShadow: FLOATING_SHADOW }}
      >
        <Icon {...TOAST_ICONS[type]} size={22} />
        <AppText weight="semibold" className="flex-1">
          {params.text1}
        </AppText>
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (params) => renderToast('success', params),
  info: (params) => renderToast('info', params),
  error: (params) => renderToast('error', params),
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isReducedMotion = useReducedMotion();

  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + 8}
      animationConfig={{ type: 'timing', duration: isReducedMotion ? 0 : 200 }}
    />
  );
}
