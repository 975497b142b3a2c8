import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { useOperationRunner, useOperationState } from '@/contexts/OperationContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsCompactWindow } from '@/hooks/useIsCompactWindow';
import { useOperationHaptics } from '@/hooks/useOperationHaptics';
import type { ActiveOperation } from '@/oath/runner/operationState';
import { BUTTON_GAP } from '@/theme/metrics';

import { PromptActions } from './PromptActions';
import { PromptIllustration } from './PromptIllustration';
import { getPromptText } from './promptText';

/** The Scan prompt: it shows the running key operation, over any screen. */
export function KeyPromptSheet(): ReactElement {
  const { cancelOperation } = useOperationRunner();
  const state = useOperationState();
  useOperationHaptics();

  return (
    <Sheet
      value={state.status === 'idle' ? null : state}
      onDismiss={cancelOperation}
      closesOnBackdropPress={false}
      renderContent={(visibleState) => <PromptContent state={visibleState} />}
    />
  );
}

function PromptContent({ state }: { state: ActiveOperation }): ReactElement {
  const { title, detail } = getPromptText(state);
  // The password field and its button must fit above the keyboard.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isCompact = useIsCompactWindow();
  const isTyping = isKeyboardVisible && state.status === 'needsPassword';
  // The password field announces a refusal, which the title would cut off.
  useAnnouncement(state.status === 'needsPassword' && state.wasRejected ? null : title);

  return (
    <View testID="key-prompt" style={styles.content}>
      {!isTyping && <PromptIllustration state={state} />}
      <View style={styles.texts}>
        <AppText variant="title" role="heading" style={styles.centered}>
          {title}
        </AppText>
        {!(isTyping && isCompact) && (
          <AppText color="secondaryText" style={styles.centered}>
            {detail}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>
        <PromptActions state={state} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 8 },
  texts: { gap: 8, paddingTop: 14, paddingBottom: 24 },
  centered: { textAlign: 'center' },
  actions: { gap: BUTTON_GAP },
});
