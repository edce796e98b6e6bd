import { XStack, YStack } from '@tamagui/stacks';

import { borderWidth, size, type ColorToken } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

const CONNECTOR_HEIGHT = 18;
const CURRENT_DOT_SIZE = 10;

export interface TimelineStep {
  label: string;
  state: 'done' | 'current' | 'upcoming' | 'failed';
  time?: string;
  description?: string | null;
}

const STATE_COLORS: Record<
  TimelineStep['state'],
  Record<'fill' | 'border' | 'text', ColorToken>
> = {
  done: { fill: '$primary', border: '$primary', text: '$text' },
  current: { fill: '$transparent', border: '$accent', text: '$accent' },
  upcoming: { fill: '$transparent', border: '$outline', text: '$textSecondary' },
  failed: { fill: '$danger', border: '$danger', text: '$danger' },
};

function TimelineNode({ state }: Pick<TimelineStep, 'state'>) {
  return (
    <YStack
      width="$timelineNode"
      height="$timelineNode"
      alignItems="center"
      justifyContent="center"
      borderRadius="$pill"
      borderWidth={borderWidth.thick}
      borderColor={STATE_COLORS[state].border}
      backgroundColor={STATE_COLORS[state].fill}
    >
      {state === 'done' && <Icon name="check" size="sm" color="$onPrimary" />}
      {state === 'failed' && <Icon name="close" size="sm" color="$onStatus" />}
      {state === 'current' && (
        <YStack
          width={CURRENT_DOT_SIZE}
          height={CURRENT_DOT_SIZE}
          borderRadius="$pill"
          backgroundColor="$accent"
        />
      )}
    </YStack>
  );
}

export function Timeline({ steps }: { steps: readonly TimelineStep[] }) {
  return (
    <YStack role="list">
      {steps.map((step, index) => {
        const nextStep = steps[index + 1];
        return (
          <XStack key={index} role="listitem" gap="$md">
            <YStack width="$controlMedium" alignItems="center">
              <TimelineNode state={step.state} />
              {nextStep && (
                <YStack
                  flexGrow={1}
                  width={borderWidth.thick}
                  minHeight={CONNECTOR_HEIGHT}
                  backgroundColor={nextStep.state === 'upcoming' ? '$divider' : '$primary'}
                />
              )}
            </YStack>
            <YStack flex={1} paddingBottom={nextStep ? '$md' : '$none'}>
              <XStack minHeight={size.timelineNode} gap="$sm" alignItems="center">
                <Text
                  variant={step.state === 'current' ? 'rowTitle' : 'value'}
                  color={STATE_COLORS[step.state].text}
                  flex={1}
                >
                  {step.label}
                </Text>
                {step.time ? (
                  <Text variant="caption" color="$textSecondary">
                    {step.time}
                  </Text>
                ) : null}
              </XStack>
              {step.description ? (
                <Text variant="bodySmall" color="$textSecondary">
                  {step.description}
                </Text>
              ) : null}
            </YStack>
          </XStack>
        );
      })}
    </YStack>
  );
}
