import type { ServiceCategory } from '@/services/queries/catalog';
import type { RequestChannel } from '@/services/queries/queue';
import type { ServiceRequest } from '@/services/queries/service-requests';

export const OPEN_SECTIONS = ['overdue', 'new', 'accepted', 'in_progress'] as const;
export type OpenSection = (typeof OPEN_SECTIONS)[number];
export type QueueSection = OpenSection | 'finished';
export type QueueGroups = Record<OpenSection, ServiceRequest[]>;

export interface QueueFilters {
  /** Null shows every open section. */
  section: QueueSection | null;
  category: ServiceCategory | null;
  channel: RequestChannel | null;
  assigneeId: string | null;
  sort: 'oldest' | 'newest';
}

export const DEFAULT_FILTERS: QueueFilters = {
  section: null,
  category: null,
  channel: null,
  assigneeId: null,
  sort: 'oldest',
};

/** A row of the queue: a section's heading, or a request. */
export type QueueRow = QueueSection | ServiceRequest;

export function hasActiveFilter({ section, category, channel, assigneeId }: QueueFilters): boolean {
  return [section, category, channel, assigneeId].some((value) => value !== null);
}

/** Uses the clock too, so that a request is pinned on time while the phone is offline. */
export function isOverdue(request: ServiceRequest, now: number): boolean {
  return request.status === 'new' && (request.isOverdue || Date.parse(request.overdueAt) <= now);
}

function matchesFilters(request: ServiceRequest, filters: QueueFilters): boolean {
  return (
    (filters.category === null || request.category === filters.category) &&
    (filters.channel === null || request.channel === filters.channel) &&
    (filters.assigneeId === null || request.assignedTo === filters.assigneeId)
  );
}

function sortByAge(requests: ServiceRequest[], sort: QueueFilters['sort']): ServiceRequest[] {
  const direction = sort === 'oldest' ? 1 : -1;
  return [...requests].sort(
    (first, second) => direction * (Date.parse(first.createdAt) - Date.parse(second.createdAt)),
  );
}

/** Overdue requests pass every filter, and the longest wait is always first among them. */
export function groupRequests(
  requests: ServiceRequest[],
  filters: QueueFilters,
  now: number,
): QueueGroups {
  const overdueRequests = requests.filter((request) => isOverdue(request, now));
  const otherRequests = sortByAge(
    requests.filter((request) => !isOverdue(request, now) && matchesFilters(request, filters)),
    filters.sort,
  );
  return {
    overdue: sortByAge(overdueRequests, 'oldest'),
    new: otherRequests.filter(({ status }) => status === 'new'),
    accepted: otherRequests.filter(({ status }) => status === 'accepted'),
    in_progress: otherRequests.filter(({ status }) => status === 'in_progress'),
  };
}

export function buildQueueRows(
  groups: QueueGroups,
  finishedRequests: ServiceRequest[],
  selectedSection: QueueSection | null,
): QueueRow[] {
  const requestsBySection = { ...groups, finished: finishedRequests };
  const sections = (selectedSection ? [selectedSection] : OPEN_SECTIONS).filter(
    (section) => section !== 'overdue' && requestsBySection[section].length > 0,
  );
  return [
    ...groups.overdue,
    ...sections.flatMap((section): QueueRow[] => [section, ...requestsBySection[section]]),
  ];
}
