import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';
import { FIELD_RADIUS } from '@/theme/metrics';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import type { BadgeTone } from './IconBadge';

export interface NoticeProps {
  icon: IconName;
  tone: BadgeTone;
  title: string;
  detail: string;
  /** Makes the whole notice a button. */
  action?: { label: string; onPress(): void };
}

export function Notice({ icon, tone, title, detail, action }: NoticeProps): ReactElement {
  const style = [styles.notice, { backgroundColor: useColors()[`${tone}Container`] }];
  useAnnouncement(`${title} ${detail}`);

  const content = (
    <View style={styles.content}>
      <AppIcon name={icon} size={22} color={tone} />
      <View style={styles.texts}>
        <AppText variant="label" color={tone}>
          {title}
        </AppText>
        <View style={styles.detailLine}>
          <AppText variant="detail" color={tone} style={styles.detail}>
            {detail}
          </AppText>
          {action && (
            <AppText variant="detail" color={tone} style={styles.link}>
              {action.label}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );

  return action ? (
    <TouchableRipple borderless role="button" onPress={action.onPress} style={style}>
      {content}
    </TouchableRipple>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: FIELD_RADIUS },
  content: { flexDirection: 'row', gap: 12, paddingHorizontal: 16, paddingVertical: 14 },
  texts: { flex: 1, gap: 2 },
  detailLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
  detail: { flexShrink: 1 },
  link: { textDecorationLine: 'underline' },
});
