// "Delete my data" and its confirmation.
import { useState } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useDataDeletion } from '../../hooks/useBackup';
import { useHealthStoreName } from '../../hooks/useHealthStoreName';
import { ConfirmDialog, ListRow } from '../common';
import RowGroup from '../settings/RowGroup';

export default function DeleteDataGroup() {
  const { t } = useLocale();
  const storeName = useHealthStoreName();
  const deleteData = useDataDeletion();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <View>
      <RowGroup title={t('backup.deletion.group')}>
        <ListRow
          icon="trash-outline"
          iconColor="red"
          title={t('backup.deletion.title')}
          titleColor="red"
          subtitle={t('backup.deletion.subtitle')}
          onPress={() => setIsConfirming(true)}
          testID="delete-data"
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          icon="trash-outline"
          title={t('backup.deletion.question')}
          message={t('backup.deletion.message', { storeName })}
          confirmLabel={t('backup.deletion.confirm')}
          onConfirm={deleteData.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
