import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import type { RequestStatus } from '@/services/queries/service-requests';

interface RequestActionBarProps {
  status: RequestStatus;
  /** The promised time, as the Accept button shows it. */
  promiseText: string;
  pendingStatus: RequestStatus | null;
  error: Error | null;
  onTransition: (status: RequestStatus) => void;
  onReject: () => void;
}

/** Start takes the position of Accept, so that a double tap on Accept cannot complete a request. */
export function RequestActionBar(props: RequestActionBarProps) {
  const { status, promiseText, pendingStatus, error, onTransition, onReject } = props;
  const { t } = useTranslation('requestWork');

  function renderTransition(nextStatus: RequestStatus, buttonProps: Omit<ButtonProps, 'onPress'>) {
    return (
      <Button
        {...buttonProps}
        flex={1}
        isLoading={pendingStatus === nextStatus}
        disabled={pendingStatus !== null && pendingStatus !== nextStatus}
        onPress={() => onTransition(nextStatus)}
      />
    );
  }

  const completeProps = { label: t('complete'), icon: 'done-all' } as const;
  return (
    <ActionBar notice={<ErrorBanner error={error} />}>
      {status === 'new' && (
        <>
          <Button label={t('reject.action')} variant="dangerOutline" onPress={onReject} />
          {renderTransition('accepted', {
            label: t('acceptWith', { promise: promiseText }),
            icon: 'check',
          })}
        </>
      )}
      {status === 'accepted' && (
        <>
          {renderTransition('completed', { ...completeProps, variant: 'outline' })}
          {renderTransition('in_progress', { label: t('start'), icon: 'play-arrow' })}
        </>
      )}
      {status === 'in_progress' && renderTransition('completed', completeProps)}
    </ActionBar>
  );
}
