// The quality of the location signal.
import { useLocale } from '../../context/LocaleContext';
import { useSignalQuality } from '../../hooks/useWalk';
import { Chip } from '../common';

const APPEARANCES = {
  searching: { icon: 'radio-outline' },
  weak: { icon: 'cellular-outline', color: 'red' },
  fair: { icon: 'cellular', color: 'amber' },
  strong: { icon: 'cellular', color: 'green' },
};

export default function SignalChip() {
  const { t } = useLocale();
  const quality = useSignalQuality();
  return (
    <Chip label={t(`walk.signal.${quality}`)} testID="walk-signal" {...APPEARANCES[quality]} />
  );
}
