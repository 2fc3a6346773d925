import { useTranslation } from 'react-i18next';
import { usePendingLookupCount } from '@/hooks/queries/importQueries';
import { useIsOnline } from '@/hooks/useIsOnline';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';

export function LookupSwitch(props: { isOn: boolean; onChange(isOn: boolean): void }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <SwitchRow
        icon="image-outline"
        label={t('imports.lookUpCovers')}
        description={t('imports.lookUpCoversDescription')}
        {...props}
      />
    </RowGroup>
  );
}

export function LookupStatus() {
  const { t } = useTranslation();
  const count = usePendingLookupCount();
  const isOnline = useIsOnline();
  if (count === 0) return null;
  if (!isOnline)
    return <Notice icon="cloud-offline-outline" message={t('imports.coversOffline')} />;
  // Not a Notice, which a screen reader would announce at each change of the count.
  return (
    <RowGroup>
      <Row
        icon="image-outline"
        label={t('imports.findingCovers')}
        description={t('imports.coversLeft', { count })}
      />
    </RowGroup>
  );
}
