import { XStack, YStack } from '@tamagui/stacks';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { TabHeader } from '@/components/ui/TabHeader';
import { PLACE_CATEGORIES, PLACE_CATEGORY_ICONS } from '@/constants/place-categories';
import type { PlaceFilter } from '@/hooks/places/useNearbyPlaces';
import { applyAlpha, usePalette } from '@/theme';

interface ExploreHeaderProps {
  filter: PlaceFilter;
  onFilterChange: (filter: PlaceFilter) => void;
  onOpenEvents: () => void;
  onHeightChange: (height: number) => void;
}

/** Lies over the map, which fades out behind it. */
export function ExploreHeader({
  filter,
  onFilterChange,
  onOpenEvents,
  onHeightChange,
}: ExploreHeaderProps) {
  const { t } = useTranslation(['explore', 'events', 'common']);
  const { mapWater } = usePalette();
  const insets = useSafeAreaInsets();
  const setSearchText = (searchText: string | null) => onFilterChange({ ...filter, searchText });

  return (
    <YStack
      position="absolute"
      top={0}
      left={0}
      right={0}
      paddingTop={insets.top}
      paddingBottom="$md"
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
    >
      <LinearGradient
        colors={[mapWater, mapWater, applyAlpha(mapWater, 0)]}
        locations={[0, 0.75, 1]}
        style={StyleSheet.absoluteFill}
      />
      <YStack position="relative">
        {filter.searchText === null ? (
          <TabHeader
            title={t('common:tabs.explore')}
            trailing={
              <>
                <IconButton
                  icon="search"
                  variant="floating"
                  label={t('search')}
                  onPress={() => setSearchText('')}
                />
                <Button
                  label={t('events:title')}
                  icon="event"
                  variant="surface"
                  size="compact"
                  onPress={onOpenEvents}
                />
              </>
            }
          />
        ) : (
          <XStack minHeight="$header" paddingHorizontal="$lg" gap="$sm" alignItems="center">
            <IconButton
              icon="arrow-back"
              label={t('closeSearch')}
              onPress={() => setSearchText(null)}
            />
            <YStack flex={1}>
              <SearchField
                value={filter.searchText}
                onChangeText={setSearchText}
                placeholder={t('search')}
                autoFocus
              />
            </YStack>
          </XStack>
        )}
        <YStack paddingHorizontal="$lg" paddingTop="$xxs">
          <ChipRow>
            {[null, ...PLACE_CATEGORIES].map((category) => (
              <Chip
                key={category ?? 'all'}
                label={category ? t(`filters.${category}`) : t('common:all')}
                icon={category ? PLACE_CATEGORY_ICONS[category] : undefined}
                isSelected={category === filter.category}
                onPress={() => onFilterChange({ ...filter, category })}
              />
            ))}
          </ChipRow>
        </YStack>
      </YStack>
    </YStack>
  );
}
