import Flag from '@lucide/icons/icons/flag';
import { findColumnAnswer } from '@trm/domain/results/columns';
import type { AnswerColumn, ResultRow } from '@trm/domain/results/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { TOUCH_TARGET, useAppTheme } from '../../../ui/theme';
import { formatAnswer } from '../../forms/answer-text';
import { PhotoThumbnail } from '../../photos/PhotoThumbnail';
import { cellStyles } from './TableRow';

const MAX_THUMBNAIL_COUNT = 2;

function Thumbnails({ paths, label }: { paths: string[]; label: string }): ReactNode {
  // The count of the remaining photos takes the last thumbnail's space.
  const shownPaths = paths.length > MAX_THUMBNAIL_COUNT ? paths.slice(0, MAX_THUMBNAIL_COUNT - 1) : paths;
  return (
    <Row>
      {shownPaths.map((path, index) => (
        <PhotoThumbnail key={path} path={path} label={`${label}, photo ${index + 1}`} size={TOUCH_TARGET} />
      ))}
      {shownPaths.length < paths.length && (
        <Text variant="bodySmall" tone="faint">{`${paths.length - shownPaths.length} more`}</Text>
      )}
    </Row>
  );
}

export function AnswerCell({ row, column }: { row: ResultRow; column: AnswerColumn }): ReactNode {
  const { warning } = useAppTheme().tones;
  const answer = findColumnAnswer(row, column);
  if (!answer) return null;

  const { value, isFlagged, note } = answer;
  const style = [cellStyles.content, column.type === 'number' && cellStyles.numeric];
  if (column.type === 'photo' && Array.isArray(value)) {
    return (
      <View style={style}>
        <Thumbnails paths={value} label={column.label} />
      </View>
    );
  }
  return (
    <View style={[style, isFlagged && { backgroundColor: warning.background }]}>
      <Row gap="xs">
        {isFlagged && (
          <View accessible role="img" aria-label="Flagged">
            <Icon icon={Flag} color={warning.foreground} size={16} />
          </View>
        )}
        <Text
          variant={isFlagged ? 'titleSmall' : 'bodyMedium'}
          tone={isFlagged ? 'warning' : undefined}
          numberOfLines={3}
          // Screen readers on a device do not announce a cell's column.
          accessibilityHint={column.label}
        >
          {formatAnswer(column, value)}
        </Text>
      </Row>
      {note !== undefined && (
        <Text variant="bodySmall" tone="warning" numberOfLines={2}>
          {note}
        </Text>
      )}
    </View>
  );
}
