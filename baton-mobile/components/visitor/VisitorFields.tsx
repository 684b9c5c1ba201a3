import type { PageView, Visitor } from '@baton/core/models/visitor';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { openLink } from '../../lib/links';
import {
  findExternalReferrer,
  formatDateTime,
  formatLocation,
  formatUrl,
  isWebUrl,
} from '../../utils/visitor';
import { DetailRow } from './DetailRow';
import { SectionTitle } from './SectionTitle';

interface Props {
  visitor: Visitor;
  /** Newest first. */
  pageViews: PageView[];
}

export function VisitorFields({ visitor, pageViews }: Props): ReactElement {
  return (
    <>
      <SectionTitle title={t('visitor.details')} />
      <DetailRow
        label={t('visitor.email')}
        value={visitor.email}
        caption={visitor.email ? t('visitor.unverified') : undefined}
      />
      <DetailRow label={t('visitor.location')} value={formatLocation(visitor)} />
      <DetailRow label={t('visitor.browser')} value={visitor.browser} />
      <DetailRow label={t('visitor.device')} value={visitor.device} />

      <SectionTitle title={t('visitor.activity')} />
      <UrlRow label={t('visitor.currentPage')} url={pageViews[0]?.url ?? null} />
      <UrlRow label={t('visitor.referrer')} url={findExternalReferrer(pageViews)} />
      <DetailRow label={t('visitor.firstSeen')} value={formatDateTime(visitor.first_seen_at)} />
      <DetailRow label={t('visitor.visitCount')} value={String(visitor.visit_count)} />
    </>
  );
}

function UrlRow({ label, url }: { label: string; url: string | null }): ReactElement {
  const handlePress = url !== null && isWebUrl(url) ? () => openLink(url) : undefined;
  return <DetailRow label={label} value={url && formatUrl(url)} onPress={handlePress} />;
}
