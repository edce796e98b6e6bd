import type { Schema } from '@/services/api/types';

import { createPersistedStore } from './persisted-store';
import type { Profile } from './session.store';

export type Membership = Schema<'MembershipReply'>;

/** One of the capacities in which a person uses the app. Its role decides the tabs. */
export type Workspace = { role: 'guest' } | { role: 'agent' } | Membership;
export type Role = Workspace['role'];

export type WorkspaceSelection =
  { type: 'guest'; stayId?: string } | { type: 'agent' } | { type: 'property'; propertyId: string };

interface WorkspaceState {
  /** `guest`, `agent` or a property id. */
  workspaceId: string | null;
  selectedStayId: string | null;
}

export const useWorkspaceStore = createPersistedStore<WorkspaceState>({
  name: 'workspace',
  scope: 'user',
  version: 1,
  initialState: { workspaceId: null, selectedStayId: null },
});

const GUEST_WORKSPACE: Workspace = { role: 'guest' };
const AGENT_WORKSPACE: Workspace = { role: 'agent' };

export function getWorkspaceId(workspace: Workspace): string {
  return 'propertyId' in workspace ? workspace.propertyId : workspace.role;
}

/** Work comes first, so that staff and agents start there. Everyone can also be a guest. */
export function listWorkspaces(profile: Profile): Workspace[] {
  const agentWorkspaces = profile.role === 'agent' ? [AGENT_WORKSPACE] : [];
  return [...agentWorkspaces, ...profile.memberships, GUEST_WORKSPACE];
}

/** Falls back to the first workspace when none is selected, or access to it has ended. */
export function resolveWorkspace(profile: Profile, workspaceId: string | null): Workspace {
  const workspaces = listWorkspaces(profile);
  const selected = workspaces.find((workspace) => getWorkspaceId(workspace) === workspaceId);
  return selected ?? workspaces[0] ?? GUEST_WORKSPACE;
}

export function setWorkspaceId(workspaceId: string): void {
  useWorkspaceStore.setState({ workspaceId });
}

export function selectWorkspace(selection: WorkspaceSelection): void {
  if (selection.type === 'guest' && selection.stayId) {
    useWorkspaceStore.setState({ selectedStayId: selection.stayId });
  }
  setWorkspaceId(selection.type === 'property' ? selection.propertyId : selection.type);
}
