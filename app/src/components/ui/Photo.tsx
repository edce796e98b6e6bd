import { Image, type ImageProps } from 'expo-image';

import { ARTWORK, isArtworkName } from '@/constants/artwork';
import { getImageSource } from '@/services/api/media';
import { duration } from '@/theme';

export interface PhotoSource {
  /** A path on the API or a local file URI. It takes precedence over `artwork`. */
  url?: string | null;
  /** The name of a bundled illustration. */
  artwork?: string | null;
}

export function hasPhoto({ url, artwork }: PhotoSource): boolean {
  return Boolean(url) || isArtworkName(artwork);
}

type PhotoProps = PhotoSource &
  Pick<ImageProps, 'style' | 'contentFit' | 'contentPosition' | 'alt'>;

export function Photo({ url, artwork, alt = '', ...imageProps }: PhotoProps) {
  const bundledSource = isArtworkName(artwork) ? ARTWORK[artwork] : undefined;
  return (
    <Image
      {...imageProps}
      accessibilityLabel={alt}
      source={url ? getImageSource(url) : bundledSource}
      recyclingKey={url ?? artwork}
      transition={url ? duration.fast : 0}
    />
  );
}
