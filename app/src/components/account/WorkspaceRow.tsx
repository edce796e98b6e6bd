import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/ui/OptionSheet';
import { useProfile } from '@/hooks/account/useProfile';
import { useWorkspace } from '@/hooks/account/useWorkspace';
import {
  getWorkspaceId,
  listWorkspaces,
  setWorkspaceId,
  type Workspace,
} from '@/stores/workspace.store';

import { SettingRow } from './SettingRow';

const ICONS = {
  guest: 'luggage',
  staff: 'badge',
  manager: 'dashboard',
  agent: 'support-agent',
} as const;

export function WorkspaceRow() {
  const { t } = useTranslation(['account', 'common']);
  const activeWorkspace = useWorkspace();
  const profile = useProfile();

  function buildOption(workspace: Workspace): Option<string> {
    return {
      value: getWorkspaceId(workspace),
      label:
        'propertyName' in workspace ? workspace.propertyName : t(`workspace.${workspace.role}`),
      description: t(`common:roles.${workspace.role}`),
      icon: ICONS[workspace.role],
    };
  }

  return (
    <SettingRow
      icon="swap-horiz"
      title={t('workspace.title')}
      options={listWorkspaces(profile).map(buildOption)}
      value={getWorkspaceId(activeWorkspace)}
      onSelect={setWorkspaceId}
    />
  );
}
