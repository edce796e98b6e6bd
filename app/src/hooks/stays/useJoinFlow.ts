import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/hooks/useDevice';
import { useLanguageChange } from '@/hooks/useLanguageChange';
import { getErrorMessage, hasErrorCode } from '@/services/api/errors';

import { useJoinStay, useLookUpStay } from './useGuestStays';

const CODE_LENGTH = 6;

/** Looks a code up, and joins only after the guest has confirmed `preview`. */
export function useJoinFlow(linkedCode: string | undefined) {
  const { t } = useTranslation('stay');
  const { haptics } = useDevice();
  const [code, setCode] = useState(linkedCode ?? '');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const lookUp = useLookUpStay();
  const join = useJoinStay();
  const { mutate: lookUpCode } = lookUp;

  useEffect(() => {
    if (linkedCode) lookUpCode(linkedCode);
  }, [linkedCode, lookUpCode]);

  function changeCode(nextCode: string) {
    setCode(nextCode);
    setIsIncomplete(false);
    lookUp.reset();
    join.reset();
  }

  // The server's refusal is in the previous language.
  useLanguageChange(() => {
    if (lookUp.isError || join.isError) changeCode(code);
  });

  function submitCode(submittedCode = code) {
    changeCode(submittedCode);
    if (submittedCode.length < CODE_LENGTH) setIsIncomplete(true);
    else lookUpCode(submittedCode, { onError: () => haptics.triggerHaptic('error') });
  }

  return {
    code,
    changeCode,
    submitCode,
    isLookingUp: lookUp.isPending,
    errorMessage: isIncomplete
      ? t('join.incomplete')
      : lookUp.error && getErrorMessage(lookUp.error),
    isCodeInvalid: hasErrorCode(lookUp.error, 'invalid_stay_code'),
    preview: lookUp.data,
    join,
  };
}

export type JoinFlow = ReturnType<typeof useJoinFlow>;
