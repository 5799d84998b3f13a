import type { ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { fileUri } from '@/lib/device/files';

type StoredPhotoProps = { path: string; label: string; fit?: ImageProps['contentFit']; onLoad?: ImageProps['onLoad'] };

/** Fills its parent with a photo from the app's storage. One shown whole keeps every pixel, for zooming. */
export function StoredPhoto({ path, label, fit = 'cover', onLoad }: StoredPhotoProps): ReactNode {
  const { data: uri } = useQuery({ queryKey: ['file', path], queryFn: () => fileUri(path) });
  return uri ? <Image source={{ uri }} accessible accessibilityLabel={label} contentFit={fit} allowDownscaling={fit !== 'contain'} cachePolicy="memory" onLoad={onLoad} style={{ width: '100%', height: '100%' }} /> : null;
}
