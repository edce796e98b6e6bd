import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { localizeText } from '@/i18n';
import type { Schema } from '@/services/api/types';

interface SavedReplyRowProps {
  text: Schema<'LocalizedText'>;
  action?: ReactNode;
  onPress?: () => void;
}

/** Shows the reply in the user's language, with the other language below it. */
export function SavedReplyRow({ text, ...rowProps }: SavedReplyRowProps) {
  useTranslation();
  const title = localizeText(text);
  return <ListRow title={title} subtitle={title === text.en ? text.id : text.en} {...rowProps} />;
}
