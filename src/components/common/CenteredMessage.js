// A centred title above its explanation. The parent sets the gap between the two.
import AppText from './AppText';

export default function CenteredMessage({ title, message, titleVariant = 'heading' }) {
  return (
    <>
      <AppText variant={titleVariant} role="heading" align="center">
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" align="center">
        {message}
      </AppText>
    </>
  );
}
