import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GAP, RADIUS } from '../../constants/spacing';
import { paletteStyles } from '../../hooks/use-palette';
import { Tappable, type Action } from './Tappable';
import { Words } from './Words';

interface CardProps {
  title?: string;
  /** Follows the title in lighter type. */
  aside?: string;
  tinted?: boolean;
  /** For rows that bring their own height. */
  tight?: boolean;
  onPress?: Action;
  children: ReactNode;
}

export function CardHeading({ title, aside }: { title: string; aside?: string }): ReactElement {
  return (
    <Words variant="strong" level={2}>
      {title}
      {aside ? <Words variant="small"> {aside}</Words> : null}
    </Words>
  );
}

export function Card({ title, aside, tinted, tight, onPress, children }: CardProps): ReactElement {
  const styles = useStyles();
  const style = [
    styles.card,
    tinted && styles.tinted,
    tight && styles.tight,
    tight && !!title && styles.titled,
  ];
  const content = (
    <>
      {title ? <CardHeading title={title} aside={aside} /> : null}
      {children}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={style}>
      {content}
    </Tappable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const useStyles = paletteStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.hairline,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    padding: GAP.lg,
    gap: GAP.sm,
  },
  tinted: { backgroundColor: palette.tint, borderColor: palette.tint },
  tight: { gap: 0, paddingVertical: GAP.xs },
  titled: { paddingTop: GAP.lg, paddingBottom: GAP.sm },
}));
