// A story gradient with the star lattice. It gives `children` the matching `theme`.
import { LinearGradient } from 'expo-linear-gradient';
import { ThemeContext } from '../../context/ThemeContext';
import { StarLattice } from '../common';

/** `isCompact` leaves out the darkest stop, for tiles that sit on a page. */
export default function StoryBackground({
  theme,
  isCompact = false,
  latticeSize,
  children,
  ...viewProps
}) {
  return (
    <ThemeContext value={theme}>
      <LinearGradient
        colors={isCompact ? theme.gradient.slice(0, 2) : theme.gradient}
        {...viewProps}
      >
        <StarLattice color="accent" size={latticeSize} />
        {children}
      </LinearGradient>
    </ThemeContext>
  );
}
