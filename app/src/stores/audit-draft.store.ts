import { createPersistedStore } from './persisted-store';

/** The audit form as typed, so a score is text. */
export interface AuditDraft {
  clientId: string;
  date: string;
  scores: Record<string, string>;
  actions: { criterion: string; text: string; dueDate: string }[];
}

const useAuditDraftStore = createPersistedStore({
  name: 'auditDrafts',
  scope: 'user',
  version: 1,
  initialState: { draftsByPropertyId: {} as Record<string, AuditDraft | undefined> },
});

export function getAuditDraft(propertyId: string): AuditDraft | undefined {
  return useAuditDraftStore.getState().draftsByPropertyId[propertyId];
}

export function setAuditDraft(propertyId: string, draft: AuditDraft | undefined): void {
  useAuditDraftStore.setState((state) => ({
    draftsByPropertyId: { ...state.draftsByPropertyId, [propertyId]: draft },
  }));
}
