import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountdownRing } from '@/components/ui/CountdownRing';
import { IconBadge } from '@/components/ui/IconBadge';
import { useIsCompactWindow } from '@/hooks/useIsCompactWindow';
import { TOUCH_WINDOW_MS } from '@/oath/runner/keyOperation';
import type { ActiveOperation } from '@/oath/runner/operationState';

import { getErrorText } from './errorText';
import { ProgressIllustration } from './ProgressIllustration';
import { WaitingIllustration } from './WaitingIllustration';

function renderIllustration(state: ActiveOperation, height: number): ReactElement {
  const badgeSize = Math.round(height * 0.68);
  switch (state.status) {
    case 'waiting':
      return <WaitingIllustration transport={state.details.transport} size={height} />;
    case 'talking':
      return <ProgressIllustration size={Math.round(height * 0.76)} />;
    case 'awaitingTouch':
      return (
        <CountdownRing
          endsAt={Math.floor(state.deadlineMs / 1000)}
          durationSeconds={TOUCH_WINDOW_MS / 1000}
          size={Math.round(height * 0.76)}
          strokeWidth={6}
        />
      );
    case 'needsPassword':
      return <IconBadge icon="lock-outline" size={badgeSize} />;
    case 'needsOverwriteConfirmation':
      return <IconBadge icon="swap-horizontal" tone="warning" size={badgeSize} />;
    case 'done':
      return <IconBadge icon="check" tone="success" size={badgeSize} />;
    case 'failed': {
      const { icon } = getErrorText(state.errorCode, state.details.transport);
      return <IconBadge icon={icon} tone="error" size={badgeSize} />;
    }
  }
}

export function PromptIllustration({ state }: { state: ActiveOperation }): ReactElement {
  const fullHeight = useIsCompactWindow() ? 120 : 164;
  // The password prompt needs the room for its field.
  const height = state.status === 'needsPassword' ? Math.round(fullHeight * 0.6) : fullHeight;
  return (
    <View aria-hidden={state.status !== 'awaitingTouch'} style={[styles.frame, { height }]}>
      {renderIllustration(state, height)}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
