import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/styles/tokens';

type Props = ViewProps & {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
};

export function Column({ gap, fill, style, ...rest }: Props) {
  return <View style={[gap && { gap: space[gap] }, fill && styles.fill, style]} {...rest} />;
}

type RowProps = Props & { wrap?: boolean; spread?: boolean; top?: boolean };

export function Row({ gap = 'sm', wrap, spread, top, style, ...rest }: RowProps) {
  return (
    <Column
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, top && styles.top, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});
