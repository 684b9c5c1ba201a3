import type { Role } from '@baton/core/models/member';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SheetRow } from '../ui/SheetRow';

const ROLE_OPTIONS = [
  { role: 'operator', icon: 'chatbubbles-outline' },
  { role: 'admin', icon: 'shield-checkmark-outline' },
] as const;

interface Props {
  value: Role;
  /** The role that is being saved. */
  pendingRole?: Role;
  disabled: boolean;
  onChange: (role: Role) => void;
}

export function RoleOptions({ value, pendingRole, disabled, onChange }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label={t('team.role')}>
      {ROLE_OPTIONS.map(({ role, icon }) => (
        <SheetRow
          key={role}
          role="radio"
          icon={icon}
          label={t(`team.roles.${role}`)}
          description={t(`team.roleDescriptions.${role}`)}
          isSelected={role === value}
          isBusy={role === pendingRole}
          disabled={disabled}
          onPress={() => {
            if (role !== value) onChange(role);
          }}
        />
      ))}
    </View>
  );
}
