import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { COLORS_BY_SCHEME } from '@/theme/colors';

import { ControlPanel } from './ControlPanel';
import { createPanelSections } from './panelSections';
import type { StandIns } from '../standIns/createStandIns';

const MIN_WIDE_WINDOW_WIDTH = 860;
const colors = COLORS_BY_SCHEME.dark;

interface DevelopmentShellProps {
  standIns: StandIns;
  children: ReactNode;
}

/** A wide window shows the app at phone size beside the panel. A narrow one puts it behind a tab. */
export function DevelopmentShell({ standIns, children }: DevelopmentShellProps): ReactElement {
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  const [sections] = useState(() => createPanelSections(standIns));
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const narrowPanelStyle = isPanelOpen ? styles.overlayPanel : styles.hidden;

  return (
    <View style={[styles.fill, isWide && styles.wideLayout]}>
      <View testID="phone" style={isWide ? styles.phone : styles.fill}>
        {children}
      </View>
      <View style={isWide ? styles.sidePanel : narrowPanelStyle}>
        <ControlPanel sections={sections} onControlUsed={() => setIsPanelOpen(false)} />
      </View>
      {!isWide && (
        <Pressable
          testID="panel-tab"
          role="button"
          aria-label="Simulated hardware"
          hitSlop={12}
          onPress={() => setIsPanelOpen(!isPanelOpen)}
          style={styles.tab}
        >
          <Text style={styles.tabLabel}>{isPanelOpen ? '›' : '‹'}</Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  wideLayout: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    padding: 12,
    backgroundColor: '#DCDCE8',
  },
  phone: {
    width: 390,
    height: '100%',
    maxHeight: 844,
    borderRadius: 28,
    overflow: 'hidden',
    boxShadow: '0 12px 40px rgba(12, 13, 27, 0.25)',
  },
  sidePanel: {
    width: 420,
    maxHeight: '100%',
    borderRadius: 28,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  overlayPanel: {
    position: 'absolute',
    inset: 0,
    paddingVertical: 40,
    backgroundColor: colors.surface,
  },
  hidden: { display: 'none' },
  tab: {
    position: 'absolute',
    top: '30%',
    right: 0,
    width: 14,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: colors.outline,
  },
  tabLabel: { color: colors.text, fontSize: 18 },
});
