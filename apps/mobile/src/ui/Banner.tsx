import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from './Button';
import { Row } from './layout';
import { Text } from './Text';
import { CORNER_RADIUS, SPACE, useAppTheme, type Tone } from './theme';

const ICONS_BY_TONE: Record<Tone, LucideIcon> = {
  neutral: Info,
  info: Info,
  warning: TriangleAlert,
  success: CircleCheck,
  danger: CircleAlert,
};

interface BannerProps {
  tone: Tone;
  title?: string;
  message: string;
  icon?: LucideIcon;
  action?: Action;
}

export function Banner({ tone, title, message, icon: Icon = ICONS_BY_TONE[tone], action }: BannerProps): ReactNode {
  const { foreground, background } = useAppTheme().tones[tone];
  return (
    <Row
      gap="md"
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: background }]}
    >
      <Icon color={foreground} size={20} />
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
