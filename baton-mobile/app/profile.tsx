import { t } from 'i18next';
import type { ReactElement } from 'react';
import { LoadingScreen } from '../components/layout/LoadingScreen';
import { ProfileEditor } from '../components/settings/ProfileEditor';
import { useMember } from '../hooks/useMember';
import { useSession } from '../hooks/useSession';

export default function ProfileScreen(): ReactElement {
  const member = useMember(useSession().memberId);
  if (!member) return <LoadingScreen title={t('settings.profile.title')} />;
  return <ProfileEditor member={member} />;
}
