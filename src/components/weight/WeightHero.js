// The main card of a weight screen that has no chart to lead with.
import { Card, CenteredMessage, Icon, StarHero } from '../common';

export default function WeightHero({ icon, title, message, testID, children }) {
  return (
    <Card latticeColor="cyan" testID={testID}>
      <StarHero color="cyan">
        <Icon name={icon} size={64} color="cyan" />
      </StarHero>
      <CenteredMessage title={title} message={message} />
      {children}
    </Card>
  );
}
