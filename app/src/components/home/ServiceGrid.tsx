import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { space } from '@/theme';

import { HOME_TILES } from './home-tiles';

export function ServiceGrid() {
  const { t } = useTranslation(['common', 'requests', 'travel']);
  const navigation = useAppNavigation();
  return (
    <Card padding="$sm" gap="$none" flexDirection="row" flexWrap="wrap">
      {HOME_TILES.map(({ icon, getLabel, openScreen }) => (
        <PressableScale
          key={icon}
          aria-label={getLabel(t)}
          onPress={() => openScreen(navigation)}
          style={styles.tile}
        >
          <IconDisc icon={icon} size="md" />
          <Text variant="label" textAlign="center">
            {getLabel(t)}
          </Text>
        </PressableScale>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '33.33%',
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.inline,
    paddingHorizontal: space.xxs,
  },
});
