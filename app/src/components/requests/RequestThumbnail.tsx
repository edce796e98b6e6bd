import { Thumbnail } from '@/components/ui/Thumbnail';
import { CATEGORY_ICONS } from '@/constants/service-requests';
import type { ServiceCategory } from '@/services/queries/catalog';
import type { RequestLine } from '@/services/queries/service-requests';
import type { ThumbnailSize } from '@/theme';

interface RequestThumbnailProps {
  category: ServiceCategory;
  /** A request line or a catalogue item. Without one, the category's icon shows. */
  item: Pick<RequestLine, 'photo' | 'artwork' | 'icon'> | undefined;
  size?: ThumbnailSize;
  isDimmed?: boolean;
}

export function RequestThumbnail({ category, item, ...thumbnailProps }: RequestThumbnailProps) {
  return (
    <Thumbnail
      {...thumbnailProps}
      url={item?.photo?.thumbnailUrl}
      artwork={item?.artwork}
      icon={item?.icon ?? CATEGORY_ICONS[category]}
    />
  );
}
