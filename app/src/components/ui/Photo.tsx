import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactNode } from 'react';

import { ARTWORK, isArtworkName } from '@/constants/artwork';
import { useIsOnline } from '@/hooks/useIsOnline';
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

type ImageStyleProps = Pick<
  ImageProps,
  'style' | 'contentFit' | 'contentPosition' | 'accessibilityLabel'
>;

interface UrlPhotoProps extends ImageStyleProps {
  url: string;
  fallback: ReactNode;
}

/** A photo that has failed to load is requested again when the connection changes. */
function UrlPhoto({ url, fallback, ...imageProps }: UrlPhotoProps) {
  const attemptKey = `${url} ${useIsOnline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);
  if (attemptKey === failedAttemptKey) return fallback;
  return (
    <Image
      {...imageProps}
      source={getImageSource(url)}
      recyclingKey={url}
      transition={duration.fast}
      onLoad={() => setFailedAttemptKey(null)}
      onError={() => setFailedAttemptKey(attemptKey)}
    />
  );
}

interface PhotoProps extends PhotoSource, Omit<ImageStyleProps, 'accessibilityLabel'> {
  alt?: string;
  /** Shown when `url` fails to load and there is no `artwork`. */
  fallback?: ReactNode;
}

export function Photo({ url, artwork, alt = '', fallback, ...styleProps }: PhotoProps) {
  const imageProps = { ...styleProps, accessibilityLabel: alt };
  const illustration = isArtworkName(artwork) ? (
    <Image {...imageProps} source={ARTWORK[artwork]} recyclingKey={artwork} />
  ) : null;
  if (!url) return illustration;
  return <UrlPhoto {...imageProps} url={url} fallback={illustration ?? fallback} />;
}
