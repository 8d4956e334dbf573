import ImageOff from '@lucide/icons/icons/image-off';
import { useQuery } from '@tanstack/react-query';
import { parseFilePath } from '@trm/domain/files/paths';
import { Image } from 'expo-image';
import { useAtomValue } from 'jotai';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services';
import { Icon } from '../../ui/Icon';
import { layoutStyles } from '../../ui/layout';
import { useAppTheme } from '../../ui/theme';
import { accountApiAtom } from '../sign-in/session';
import { useIsOffline } from '../sync/client';

interface PhotoProps {
  path: string;
  label: string;
  size: 'thumbnail' | 'full';
}

const CONTENT_FIT = { thumbnail: 'cover', full: 'contain' } as const;

function ServerPhoto({ path, label, size }: PhotoProps): ReactNode {
  const { colors } = useAppTheme();
  const api = useAtomValue(accountApiAtom);
  const [hasFailed, setHasFailed] = useState(false);
  const source = useMemo(
    () => ({ uri: api.buildUrl(path, { size }), headers: api.getAuthHeaders() }),
    [api, path, size],
  );
  if (hasFailed) {
    return (
      <View role="img" aria-label={`${label} could not be loaded`} style={styles.placeholder}>
        <Icon icon={ImageOff} color={colors.onSurfaceVariant} size={28} />
      </View>
    );
  }
  // Not cached on disk, where it would outlive the member's session on a shared tablet.
  return (
    <Image
      source={source}
      accessibilityLabel={label}
      contentFit={CONTENT_FIT[size]}
      cachePolicy="memory"
      onError={() => setHasFailed(true)}
      style={layoutStyles.fill}
    />
  );
}

/** Fills its parent with the photo at `path`, from this device if it is still here. */
export function Photo(props: PhotoProps): ReactNode {
  const { photoStore } = useServices();
  const isOffline = useIsOffline();
  const { data: localUri, isPending } = useQuery({
    queryKey: ['local-photo', props.path],
    queryFn: () => photoStore.getPhotoUri(parseFilePath(props.path)?.fileId ?? ''),
    gcTime: 0,
  });
  if (isPending) return null;
  if (localUri)
    return (
      <Image
        source={localUri}
        accessibilityLabel={props.label}
        contentFit={CONTENT_FIT[props.size]}
        cachePolicy="none"
        style={layoutStyles.fill}
      />
    );
  // The key loads the photo again when the connection returns.
  return <ServerPhoto key={String(isOffline)} {...props} />;
}

const styles = StyleSheet.create({ placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
