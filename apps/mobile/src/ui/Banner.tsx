import CircleExclamationPoint from '@lucide/icons/icons/circle-exclamation-point';
import CircleCheck from '@lucide/icons/icons/circle-check';
import Info from '@lucide/icons/icons/info';
import TriangleExclamationPoint from '@lucide/icons/icons/triangle-exclamation-point';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from './Button';
import { Icon, type IconData } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { CORNER_RADIUS, SPACE, useAppTheme, type Tone } from './theme';

const ICONS_BY_TONE: Record<Tone, IconData> = {
  neutral: Info,
  info: Info,
  warning: TriangleExclamationPoint,
  success: CircleCheck,
  danger: CircleExclamationPoint,
};

interface BannerProps {
  tone: Tone;
  title?: string;
  message: string;
  icon?: IconData;
  action?: Action;
}

export function Banner({ tone, title, message, icon = ICONS_BY_TONE[tone], action }: BannerProps): ReactNode {
  const { foreground, background } = useAppTheme().tones[tone];
  return (
    <Row
      gap="md"
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: background }]}
    >
      <Icon icon={icon} color={foreground} size={20} />
      <View style={styles.text}>
        {title !== undefined && (
          <Text variant="titleSmall" tone={tone}>
            {title}
          </Text>
        )}
        <Text tone={tone}>{message}</Text>
      </View>
      {action && <Button variant="text" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACE.md, borderRadius: CORNER_RADIUS },
  text: { flex: 1, paddingVertical: SPACE.md },
});
