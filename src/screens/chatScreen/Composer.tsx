import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { RoundButton } from '@/components/buttons/RoundButton';
import { AppTextInput } from '@/components/inputs/AppTextInput';
import { PhotoSourceSheet } from '@/components/photos/PhotoSourceSheet';
import { AppText } from '@/components/text/AppText';
import { useTranslation } from '@/i18n/useTranslation';
import { useChatStore } from '@/store/chatStore';

import { useMessageSender } from './useMessageSender';

const MAX_MESSAGE_LENGTH = 1000;
const MIN_LENGTH_FOR_COUNTER = 900;
const INPUT_STYLE = { maxHeight: 120, paddingHorizontal: 16, paddingTop: 10, paddingBottom: 10 };

/** The only subscriber to the draft, so a keystroke renders nothing else. */
export function Composer({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const draft = useChatStore((state) => state.drafts[conversationId] ?? '');
  const setDraft = useChatStore((state) => state.setDraft);
  const { sendDraft, sendPhoto } = useMessageSender(conversationId);
  const [isPhotoSheetVisible, setIsPhotoSheetVisible] = useState(false);

  return (
    <>
      {draft.length >= MIN_LENGTH_FOR_COUNTER && (
        <AppText variant="caption" color="muted" className="text-right">
          {`${draft.length} / ${MAX_MESSAGE_LENGTH}`}
        </AppText>
      )}
      <View className="flex-row items-end gap-2">
        <RoundButton
          icon={Plus}
          accessibilityLabel={t('chat.composer.addPhoto')}
          onPress={() => setIsPhotoSheetVisible(true)}
        />
        <View className="min-h-11 flex-1 justify-center overflow-hidden rounded-[22px] border border-border bg-surface-muted">
          <AppTextInput
            multiline
            style={INPUT_STYLE}
            accessibilityLabel={t('chat.composer.placeholder')}
            placeholder={t('chat.composer.placeholder')}
            maxLength={MAX_MESSAGE_LENGTH}
            value={draft}
            onChangeText={(text) => setDraft(conversationId, text)}
          />
        </View>
        <RoundButton
          icon={ArrowUp}
          variant="primary"
          accessibilityLabel={t('chat.composer.send')}
          isDisabled={draft.trim() === ''}
          onPress={sendDraft}
        />
      </View>
      <PhotoSourceSheet
        isVisible={isPhotoSheetVisible}
        onClose={() => setIsPhotoSheetVisible(false)}
        onPick={sendPhoto}
      />
    </>
  );
}
