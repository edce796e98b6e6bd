import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/components/auth/AccountFields';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import type { TeamScope } from '@/services/queries/teams';

import { inviteMemberSchema, type InviteMemberValues } from './invite-member.schema';

interface InviteMemberFormProps {
  roles: TeamScope['roles'];
  email?: string;
  onSubmit: (values: InviteMemberValues) => Promise<unknown>;
}

export function InviteMemberForm({ roles, email = '', onSubmit }: InviteMemberFormProps) {
  const { t } = useTranslation(['team', 'common']);
  const [defaultRole] = roles;
  const form = useForm({
    resolver: zodResolver(inviteMemberSchema),
    defaultValues: { email, role: defaultRole },
  });

  return (
    <FormScreen
      form={form}
      title={t(`form.title.${defaultRole}`)}
      submitLabel={t('form.submit')}
      onSubmit={onSubmit}
    >
      <EmailField
        control={form.control}
        name="email"
        hint={t('form.emailHint')}
        autoComplete="off"
        returnKeyType="done"
      />
      {roles.length > 1 && (
        <ChoiceField
          control={form.control}
          name="role"
          label={t('role')}
          options={roles.map((role) => ({
            value: role,
            label: t(`common:roles.${role}`),
            description: t(`roleDescriptions.${role}`),
          }))}
        />
      )}
    </FormScreen>
  );
}
