import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '../components/layout/LoadingScreen';
import { ProfileEditor } from '../components/settings/ProfileEditor';
import { useMember } from '../hooks/useMember';
import { useSession } from '../hooks/useSession';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const member = useMember(useSession().memberId);
  if (!member) return <LoadingScreen title={t('settings.profile.title')} />;
  return <ProfileEditor member={member} />;
}
