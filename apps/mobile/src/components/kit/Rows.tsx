import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { GAP, RADIUS } from '../../constants/spacing';
import { paletteStyles } from '../../hooks/use-palette';
import { Card } from './Card';
import { Glyph, type GlyphName } from './Glyph';
import { Column } from './Layout';
import { Tappable, type Action } from './Tappable';
import { Words, type Ink } from './Words';

interface RowText {
  label: string;
  detail?: string;
  ink?: Ink;
}

function RowWords({ label, detail, ink }: RowText): ReactElement {
  return (
    <Column gap="none" fill>
      <Words variant="strong" ink={ink}>
        {label}
      </Words>
      {detail ? <Words variant="small">{detail}</Words> : null}
    </Column>
  );
}

interface ActionRowProps extends RowText {
  onPress: Action;
  icon?: GlyphName;
  leading?: ReactNode;
  /** A chevron unless given; null for a row that acts in place. */
  trailing?: GlyphName | null;
}

export function ActionRow({
  onPress,
  icon,
  leading,
  trailing = 'chevron-forward',
  ...text
}: ActionRowProps): ReactElement {
  return (
    <Tappable onPress={onPress} style={useStyles().row}>
      {icon ? <Glyph name={icon} ink={text.ink ?? 'accent'} /> : leading}
      <RowWords {...text} />
      {trailing && <Glyph name={trailing} size={18} ink="secondary" />}
    </Tappable>
  );
}

/** The whole row is the switch, so the knob is drawn rather than nested as a second control. */
export function SwitchRow({
  value,
  onChange,
  ...text
}: RowText & { value: boolean; onChange(value: boolean): unknown }): ReactElement {
  const styles = useStyles();
  return (
    <Tappable role="switch" aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
      <RowWords {...text} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.knob} />
      </View>
    </Tappable>
  );
}

/** Rows in one card, with hairlines between them. */
export function RowGroup({ heading, children }: { heading?: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Column>
      {heading ? (
        <Words variant="label" ink="secondary" level={2} style={styles.heading}>
          {heading}
        </Words>
      ) : null}
      <Card tight>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as ReactElement).key}>
            {index > 0 && <View style={styles.rule} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

/** Free content with a row's spacing. */
export function PlainRow({ children }: { children: ReactNode }): ReactElement {
  return <Column style={useStyles().plain}>{children}</Column>;
}

const useStyles = paletteStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.md, minHeight: 52, paddingVertical: GAP.sm },
  plain: { paddingVertical: GAP.md },
  heading: { marginTop: GAP.xs },
  track: { width: 48, padding: 3, borderRadius: RADIUS.round, backgroundColor: palette.edge },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.accent },
  knob: { width: 22, height: 22, borderRadius: RADIUS.round, backgroundColor: palette.card },
  rule: { height: 1, backgroundColor: palette.hairline },
}));
