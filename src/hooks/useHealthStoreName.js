// The translated name of the phone's health store.
import { useLocale } from '../context/LocaleContext';
import { useServices } from '../context/ServicesContext';

export function useHealthStoreName() {
  const { provider } = useServices().adapters.healthStore;
  return useLocale().t(`healthAccess.storeName.${provider}`);
}
