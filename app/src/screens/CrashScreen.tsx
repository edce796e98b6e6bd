import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StackHeader } from '@/components/ui/StackHeader';
import { TabHeader } from '@/components/ui/TabHeader';
import { APP_NAME } from '@/constants/app';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface CrashScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function CrashScreen({ error, onRetry }: CrashScreenProps) {
  const Header = useAppNavigation().canGoBack() ? StackHeader : TabHeader;
  return (
    <Screen header={<Header title={APP_NAME} />}>
      <ScrollBody>
        <ErrorState error={error} onRetry={onRetry} />
      </ScrollBody>
    </Screen>
  );
}
