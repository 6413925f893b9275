import { makeStyles, radius, space } from '@/theme';
import { Children, type ReactNode } from 'react';
import { Box } from '../plain/elements';

/** A card of rows with a rule between each two. */
export function Group({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Box style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Box key={index} style={index > 0 && styles.ruled}>
          {child}
        </Box>
      ))}
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.panel,
  },
  ruled: { borderTopWidth: 1, borderColor: colors.edge },
}));
