import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceProvider.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useServices } from '../../hooks/useServices.ts';
import { useChangeSettings } from '../../hooks/useSettings.ts';
import { showConfirmation } from '../../services/showConfirmation.ts';
import { RowGroup } from '../base/Card.tsx';
import { ConfirmDialog } from '../base/ConfirmDialog.tsx';
import { IconTile } from '../base/Icons.tsx';
import { ErrorNotice } from '../base/Notice.tsx';
import { Row } from '../base/Row.tsx';
import { Section } from '../base/Section.tsx';

export function DataActions(): ReactNode {
  const { t } = useTranslation();
  const { newUuid } = useDevice();
  const navigation = useAppNavigation();
  const changeSettings = useChangeSettings();
  const deletion = useMutation({ mutationFn: useServices().deleteAllLocalData });
  const [asking, setAsking] = useState<'resetId' | 'deleteAll' | null>(null);

  function resetId(): void {
    changeSettings({ deviceId: newUuid() });
    showConfirmation(t('settings.resetId.done'));
  }

  return (
    <Section>
      <RowGroup hasTiles>
        <Row
          leading={<IconTile name="shield-checkmark-outline" />}
          title={t('privacy.title')}
          caption={t('privacy.leaving')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <Row
          leading={<IconTile name="finger-print-outline" hue="info" />}
          title={t('settings.resetId.label')}
          endIcon={null}
          onPress={() => setAsking('resetId')}
        />
        <Row
          leading={<IconTile name="trash-outline" hue="danger" />}
          title={t('settings.deleteAll.label')}
          titleColour="danger"
          endIcon={null}
          disabled={deletion.isPending}
          onPress={() => setAsking('deleteAll')}
        />
      </RowGroup>
      {deletion.isError && <ErrorNotice text={t('common.deleteFailed')} />}
      {asking && (
        <ConfirmDialog
          question={`settings.${asking}`}
          onConfirm={asking === 'resetId' ? resetId : deletion.mutate}
          onClose={() => setAsking(null)}
        />
      )}
    </Section>
  );
}
