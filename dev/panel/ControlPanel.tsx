import { type ReactElement, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import { COLORS_BY_SCHEME } from '@/theme/colors';

import type { PanelSection } from './panelSections';

const colors = COLORS_BY_SCHEME.dark;

interface ControlPanelProps {
  sections: PanelSection[];
  onControlUsed(): void;
}

export function ControlPanel({ sections, onControlUsed }: ControlPanelProps): ReactElement {
  return (
    <ScrollView testID="control-panel" contentContainerStyle={styles.content}>
      <Text style={styles.heading}>Simulated hardware</Text>
      {sections.map((section) => (
        <ControlSection key={section.title} section={section} onControlUsed={onControlUsed} />
      ))}
    </ScrollView>
  );
}

function ControlSection({
  section,
  onControlUsed,
}: {
  section: PanelSection;
  onControlUsed(): void;
}): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState(0);
  return (
    <View style={styles.section}>
      <Text style={styles.title}>
        {section.title} <Text style={styles.note}>{section.note}</Text>
      </Text>
      <View style={styles.controls}>
        {Object.entries(section.controls).map(([label, applyControl], index) => {
          const isSelected = section.kind === 'choice' && index === selectedIndex;
          return (
            <Pressable
              key={label}
              role="button"
              onPress={() => {
                setSelectedIndex(index);
                applyControl();
                onControlUsed();
              }}
              style={({ pressed }) => [
                styles.control,
                (isSelected || pressed) && styles.activeControl,
              ]}
            >
              <Text style={styles.controlLabel}>{label}</Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, padding: 20 },
  heading: { color: colors.text, fontSize: 20, fontWeight: '700' },
  section: { gap: 6 },
  title: { color: colors.text, fontSize: 13, fontWeight: '600' },
  note: { color: colors.secondaryText, fontWeight: '400' },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  control: {
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: 10,
    backgroundColor: colors.containerOnSurface,
  },
  activeControl: { backgroundColor: colors.brand },
  controlLabel: { color: colors.text, fontSize: 13 },
});
