import { i18n } from '@/i18n';
import type { Schema } from '@/services/api/types';
import { formatDate } from '@/utils/dates';

export function getReportTitle({ kind, content }: Schema<'ReportReply'>): string {
  return kind === 'monthly'
    ? formatDate(content.periodStart, 'MMMM yyyy')
    : i18n.t('compliance:reports.audit', { date: formatDate(content.periodEnd) });
}
