import {
  resolveWorkspace,
  useWorkspaceStore,
  type Membership,
  type Workspace,
} from '@/stores/workspace.store';

import { useOptionalProfile } from './useProfile';

/** The active workspace. A signed-out user counts as a guest. */
export function useWorkspace(): Workspace {
  const profile = useOptionalProfile();
  const workspaceId = useWorkspaceStore((state) => state.workspaceId);
  return profile ? resolveWorkspace(profile, workspaceId) : { role: 'guest' };
}

/** The active property and the user's role there. Only for staff and manager screens. */
export function useMembership(): Membership {
  const workspace = useWorkspace();
  if (!('propertyId' in workspace)) {
    throw new Error(`useMembership needs a property workspace, but the role is ${workspace.role}.`);
  }
  return workspace;
}

/** The stay that the guest last chose, or null. It may since have left the guest's list. */
export function useSelectedStayId(): string | null {
  return useWorkspaceStore((state) => state.selectedStayId);
}
