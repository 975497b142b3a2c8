import { router } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { DiscardGuard } from '@/components/add/DiscardGuard';
import { LINK_CLEARED_NOTICE } from '@/components/add/formNotices';
import { AppText } from '@/components/ui/AppText';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { TextField, UNLEARNED_KEYBOARD_TYPE } from '@/components/ui/TextField';
import { useAccountForm } from '@/contexts/AccountFormContext';
import { useServices } from '@/contexts/ServicesContext';
import { useOnBackground } from '@/hooks/useForeground';
import { usePasteText } from '@/hooks/usePasteText';
import { MAX_INPUT_LENGTH } from '@/oath/fieldRules';
import { LINK_TOO_LONG_MESSAGE, parseOtpauthUri } from '@/oath/otpauthUri';
import { MIN_TOUCH_TARGET } from '@/theme/metrics';

export default function PasteLinkRoute(): ReactElement {
  const { haptics } = useServices();
  const { loadDraft } = useAccountForm();
  const [link, setLink] = useState('');
  const [error, setError] = useState<string>();
  const [wasCleared, setWasCleared] = useState(false);

  function changeLink(text: string): void {
    // One character over the limit keeps the link refused, without rendering all of it.
    setLink(text.slice(0, MAX_INPUT_LENGTH + 1));
    setError(text.length > MAX_INPUT_LENGTH ? LINK_TOO_LONG_MESSAGE : undefined);
  }

  const pasteLink = usePasteText({ onText: changeLink, onRefusal: setError });
  useOnBackground(
    useCallback(() => {
      setLink('');
      setError(undefined);
      if (link !== '') setWasCleared(true);
    }, [link]),
  );

  function submitLink(): void {
    const result = parseOtpauthUri(link);
    if (!result.ok) {
      haptics.playHaptic('error');
      setError(result.message);
      return;
    }
    loadDraft(result.draft);
    // Replacing this screen also drops the link, which holds the secret.
    router.replace('/add/confirm');
  }

  return (
    <ScreenFrame
      title="Paste link"
      isForm
      footer={<PillButton label="Next" onPress={submitLink} />}
    >
      <FormScrollView>
        {wasCleared && link === '' && <Notice {...LINK_CLEARED_NOTICE} />}
        <AppText color="secondaryText" style={styles.instruction}>
          Copy the setup link from the service, then paste it here.
        </AppText>
        <TextField
          label="Setup link"
          placeholder="otpauth://totp/…"
          value={link}
          error={error}
          multiline
          keyboardType={UNLEARNED_KEYBOARD_TYPE}
          returnKeyType="next"
          submitBehavior="blurAndSubmit"
          onChangeText={changeLink}
          onSubmitEditing={submitLink}
          style={styles.input}
        />
        <PillButton
          label="Paste"
          icon="content-paste"
          variant="secondary"
          onPress={pasteLink}
          style={styles.pasteButton}
        />
      </FormScrollView>
      <DiscardGuard hasInput={link !== ''} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  instruction: { paddingHorizontal: 4, paddingBottom: 8 },
  input: { minHeight: 96, maxHeight: 168, paddingTop: 6, textAlignVertical: 'top' },
  pasteButton: { alignSelf: 'flex-start', minHeight: MIN_TOUCH_TARGET, paddingHorizontal: 10 },
});
