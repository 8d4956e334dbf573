import ArrowLeft from '@lucide/icons/icons/arrow-left';
import { router, type Href } from 'expo-router';
import { use, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBreakpoint } from './breakpoints';
import { Button } from './Button';
import { layoutStyles, Row } from './layout';
import { renderingStyles } from './rendering-styles';
import { IsPanelSelectedContext } from './TabPanel';
import { useAppTheme } from './theme';

export interface ListSelection {
  /** The record shown beside the list, if any. */
  openId: string | null;
  onOpen: (id: string) => void;
}

interface ListDetailProps {
  /** The record's own route, used when the window has room for one pane. Must be a stable function. */
  getDetailHref: (id: string) => Href;
  renderList: (selection: ListSelection) => ReactNode;
  /** A detail that holds state needs `id` as its key. */
  renderDetail: (id: string) => ReactNode;
  placeholder: ReactNode;
}

/** A list with its detail beside it on a tablet, and on a screen of its own on a phone. */
export function ListDetail({ getDetailHref, renderList, renderDetail, placeholder }: ListDetailProps): ReactNode {
  const { colors } = useAppTheme();
  const isSplit = useBreakpoint('split');
  const [openId, setOpenId] = useState<string | null>(null);
  const onOpen = useCallback(
    (id: string) => (isSplit ? setOpenId(id) : router.push(getDetailHref(id))),
    [isSplit, getDetailHref],
  );
  // A hidden tab closes its detail, since a form there could hold an outdated draft.
  if (!use(IsPanelSelectedContext) && openId !== null) setOpenId(null);
  // A small tablet that is turned upright keeps the open record, with any dialog on it.
  const coversList = !isSplit && openId !== null;

  return (
    <View style={styles.container}>
      <View
        aria-hidden={coversList}
        style={[
          isSplit ? styles.listPane : layoutStyles.fill,
          coversList && [StyleSheet.absoluteFill, renderingStyles.invisible],
          { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        ]}
      >
        {renderList({ openId, onOpen })}
      </View>
      {(isSplit || coversList) && (
        <View style={layoutStyles.fill}>
          {coversList && (
            <Row>
              <Button variant="text" label="Back to the list" icon={ArrowLeft} onPress={() => setOpenId(null)} />
            </Row>
          )}
          {openId === null ? placeholder : renderDetail(openId)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  listPane: { width: '40%', minWidth: 320, maxWidth: 480, borderRightWidth: 1 },
});
