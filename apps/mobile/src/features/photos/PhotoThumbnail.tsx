import { useState, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutStyles } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { CORNER_RADIUS, useAppTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { Photo } from './Photo';

export const THUMBNAIL_SIZE = 104;

/** A square preview that opens the photo full-screen. */
export function PhotoThumbnail({
  path,
  label,
  size = THUMBNAIL_SIZE,
}: {
  path: string;
  label: string;
  size?: number;
}): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const closeViewer = (): void => setIsOpen(false);
  return (
    <>
      <Touchable
        aria-label={`View ${label}`}
        onPress={() => setIsOpen(true)}
        style={[styles.thumbnail, { width: size, height: size, backgroundColor: colors.surfaceVariant }]}
      >
        <Photo path={path} label={label} size="thumbnail" />
      </Touchable>
      {isOpen && (
        <Modal aria-label={label} supportedOrientations={['portrait', 'landscape']} onRequestClose={closeViewer}>
          <View
            style={[
              layoutStyles.fill,
              { paddingTop: insets.top, paddingBottom: insets.bottom, backgroundColor: colors.background },
            ]}
          >
            <Screen title={label} layout="fill" onBack={closeViewer}>
              <Photo path={path} label={label} size="full" />
            </Screen>
          </View>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({ thumbnail: { borderRadius: CORNER_RADIUS, overflow: 'hidden' } });
