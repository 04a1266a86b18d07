import { FormikProvider, useFormik } from 'formik';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import PackageX from 'lucide-react-native/icons/package-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { object, string } from 'yup';

import { Button } from '@/components/buttons/Button';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { FieldError } from '@/components/inputs/FieldError';
import { FormTextField } from '@/components/inputs/FormTextField';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { useToast } from '@/components/overlays/useToast';
import { Hint } from '@/components/text/Hint';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useTranslation } from '@/i18n/useTranslation';
import type { RootScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ReportReason } from '@/services/apis/schema.generated';
import { useReportMutation } from '@/services/mutations/reportMutations';
import { playSelectionHaptic } from '@/utils/haptics';

type ReportFormValues = { reason?: ReportReason; note: string };

const MAX_NOTE_LENGTH = 500;

const REASON_OPTIONS = [
  { reason: 'prohibited', icon: PackageX },
  { reason: 'scam', icon: HandCoins },
  { reason: 'offensive', icon: MessageSquareWarning },
  { reason: 'other', icon: CircleEllipsis },
] as const;

export function ReportScreen({ route }: RootScreenProps<'Report'>): ReactElement {
  const { targetType, targetId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showSuccess, showApiError } = useToast();
  const reportMutation = useReportMutation();
  const form = useFormik<ReportFormValues>({
    initialValues: { reason: undefined, note: '' },
    validationSchema: object({ reason: string().required(t('reports.reasonRequired')) }),
    onSubmit: sendReport,
  });
  const { allowNavigation } = useUnsavedChangesGuard(form.values.note.trim() !== '');

  async function sendReport({ reason, note }: ReportFormValues): Promise<void> {
    if (!reason) return;
    try {
      await reportMutation.mutateAsync({ targetType, targetId, reason, note });
      showSuccess(t('reports.success'));
      allowNavigation();
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      showApiError(error);
    }
  }

  function selectReason(reason: ReportReason): void {
    playSelectionHaptic();
    void form.setFieldValue('reason', reason);
  }

  return (
    <FormikProvider value={form}>
      <Screen
        title={t(`reports.titles.${targetType}`)}
        navigationIcon="close"
        isScrollable
        footer={
          <Button
            label={t('reports.submit')}
            isLoading={form.isSubmitting}
            onPress={form.handleSubmit}
          />
        }
      >
        <OfflineBanner message={t('reports.offline')} />
        <View className="gap-2">
          <ListGroup title={t('reports.question')}>
            {REASON_OPTIONS.map(({ reason, icon }) => (
              <ListRow
                key={reason}
                title={t(`reports.reasons.${reason}`)}
                subtitle={t(`reports.reasonDescriptions.${reason}`)}
                icon={icon}
                isSelected={reason === form.values.reason}
                onPress={() => selectReason(reason)}
              />
            ))}
          </ListGroup>
          <FieldError message={form.submitCount > 0 ? form.errors.reason : undefined} />
        </View>
        <FormTextField
          name="note"
          label={t('reports.noteLabel')}
          placeholder={t('reports.notePlaceholder')}
          maxLength={MAX_NOTE_LENGTH}
          showsCounter
          multiline
        />
        <Hint icon={ShieldCheck} text={t('reports.privacy')} />
      </Screen>
    </FormikProvider>
  );
}
