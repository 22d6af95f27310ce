// Asks before the screen closes while its form has unsaved changes.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import DiscardDialog from './DiscardDialog';

export default function DiscardGuard({ isDirty }) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);
  usePreventRemove(isDirty, ({ data }) => setPendingAction(data.action));

  function handleConfirm() {
    setPendingAction(null);
    navigation.dispatch(pendingAction);
  }

  return (
    pendingAction && (
      <DiscardDialog onConfirm={handleConfirm} onCancel={() => setPendingAction(null)} />
    )
  );
}
