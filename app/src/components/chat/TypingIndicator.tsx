import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Entrance } from '@/components/ui/Entrance';
import { Text } from '@/components/ui/Text';
import { useTypistName } from '@/hooks/chat/useTyping';

const DOT_OPACITIES = [1, 0.65, 0.35];

export function TypingIndicator({ threadId }: { threadId: string }) {
  const { t } = useTranslation('chat');
  const name = useTypistName(threadId);
  if (name === null) return null;
  return (
    <Entrance>
      <XStack paddingHorizontal="$lg" paddingBottom="$md" gap="$sm" alignItems="center">
        <Avatar name={name} size="xs" />
        <XStack
          height="$controlSmall"
          paddingHorizontal="$md"
          gap="$xs"
          alignItems="center"
          borderRadius="$tile"
          borderBottomLeftRadius="$bubbleTail"
          backgroundColor="$surface"
        >
          {DOT_OPACITIES.map((opacity) => (
            <YStack
              key={opacity}
              width="$dot"
              height="$dot"
              borderRadius="$pill"
              backgroundColor="$textSecondary"
              opacity={opacity}
            />
          ))}
        </XStack>
        <Text aria-live="polite" variant="caption" color="$textSecondary" numberOfLines={1}>
          {t('typing', { name })}
        </Text>
      </XStack>
    </Entrance>
  );
}
