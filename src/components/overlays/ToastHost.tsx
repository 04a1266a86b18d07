import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Icon } from '@/components/media/Icon';
import { AppText } from '@/components/text/AppText';
import { CARD_GAP } from '@/theme/layout';
import { FLOATING_SHADOW } from '@/theme/tokens';
import { cn } from '@/utils/cn';

import { useToastClearance } from './toastClearance';

const TONES = {
  success: { icon: CircleCheck, className: 'bg-foreground', color: 'background' },
  info: { icon: Info, className: 'bg-foreground', color: 'background' },
  error: { icon: CircleAlert, className: 'bg-danger', color: 'onPrimary' },
} as const;

export type ToastTone = keyof typeof TONES;

function renderToast(tone: ToastTone, params: ToastConfigParams<unknown>): ReactElement | null {
  if (!params.text1) return null;
  const { icon, className, color } = TONES[tone];

  // The library keeps a dismissed toast mounted, out of view.
  return (
    <View aria-hidden={!params.isVisible} className="max-w-full px-4">
      <View
        role="alert"
        className={cn('flex-row items-center gap-2.5 rounded-card py-3 pl-4 pr-5', className)}
        style={{ boxShadow: FLOATING_SHADOW }}
      >
        <Icon icon={icon} color={color} />
        <AppText weight="semibold" color={color} className="shrink">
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

/** Shows toasts above the keyboard and any bottom bar. Touches pass through them. */
export function ToastHost(): ReactElement {
  const clearance = useToastClearance();
  const isReducedMotion = useReducedMotion();

  // The library reads its offsets once for each toast, and a toast can outlast its screen.
  return (
    <View
      testID="toast-area"
      pointerEvents="none"
      className="absolute inset-x-0 top-0 overflow-hidden"
      style={{ bottom: clearance }}
    >
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={CARD_GAP}
        avoidKeyboard={false}
        animationConfig={{ type: 'timing', duration: isReducedMotion ? 0 : 200 }}
      />
    </View>
  );
}
