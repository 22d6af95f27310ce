// The whole-screen error. `kind` is 'startupError' or 'renderError'.
import { useLocale } from '../../context/LocaleContext';
import ErrorState from './ErrorState';
import Screen from './Screen';

export default function FatalError({ kind, onRetry }) {
  const { t } = useLocale();

  return (
    <Screen>
      <ErrorState
        title={t(`common.${kind}.title`)}
        message={t(`common.${kind}.message`)}
        actionLabel={t(`common.${kind}.action`)}
        onRetry={onRetry}
      />
    </Screen>
  );
}
