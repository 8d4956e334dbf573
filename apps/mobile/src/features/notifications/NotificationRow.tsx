import BellDot from '@lucide/icons/icons/bell-dot';
import type { Notification } from '@trm/domain/notifications/schemas';
import type { ReactNode } from 'react';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { formatInstant } from '../../ui/locale';
import { useNow } from '../../ui/now';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { KIND_PRESENTATIONS } from './kinds';

interface NotificationRowProps {
  notification: Notification;
  isUnread: boolean;
  isOpen: boolean;
  onPress: () => void;
}

export function NotificationRow({ notification, isUnread, ...rowProps }: NotificationRowProps): ReactNode {
  const { title, body, data, createdAt } = notification;
  return (
    <ListRow {...rowProps} title={title} subtitle={body} icon={KIND_PRESENTATIONS[data.kind].icon}>
      <Row wrap>
        {isUnread && <Tag label="Unread" icon={BellDot} tone="info" />}
        <Text variant="bodySmall" tone="faint">
          {formatInstant(createdAt, useNow())}
        </Text>
      </Row>
    </ListRow>
  );
}
