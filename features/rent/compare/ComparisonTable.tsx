import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useTextScale } from '@/hooks/useTextScale';
import { figureWidth } from '@/styles/text';
import { themedStyles } from '@/styles/theme';
import { size, space } from '@/styles/tokens';
import { comparedLetters } from '../rules/compare';
import type { TableLine } from '../wording';

const maxScale = 1.6;

/**
 * Scenarios in columns as wide as the longest figure. Where that leaves no room, the label moves above
 * its figures, and then each figure takes a line of its own.
 */
export function ComparisonTable({ lines }: { lines: TableLine[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const scale = Math.min(useTextScale(), maxScale);
  const room = Math.min(useWindowDimensions().width, size.readableWidth) - 4 * space.lg - 2;
  const letters = comparedLetters.slice(0, lines[0]?.cells.length);
  const width =
    Math.max(...lines.flatMap(({ cells }) => cells.map(({ text }) => figureWidth(text, 'label')))) * scale;
  const spare = room - letters.length * (width + space.sm) + space.sm;
  const stacked = spare < 0;
  const labelAbove = spare < 88 * scale;
  const cellStyle = stacked ? styles.wholeLine : [{ width }, labelAbove && styles.grow];

  return (
    <Card role="table" style={styles.table}>
      {!stacked && (
        <Row aria-hidden style={styles.head}>
          {letters.map((letter) => (
            <Text key={letter} variant="label" align="right" style={cellStyle}>
              {letter}
            </Text>
          ))}
        </Row>
      )}
      {lines.map(({ label, cells }, line) => (
        <Row key={label} role="row" wrap style={[styles.line, stacked && line === 0 && styles.first]}>
          <Text
            role="rowheader"
            variant="detail"
            color="muted"
            style={labelAbove ? styles.wholeLine : styles.label}
          >
            {label}
          </Text>
          {cells.map(({ text, best }, index) => (
            <Text
              key={index}
              role="cell"
              aria-label={`${letters[index]}: ${text}${best ? `, ${t('rent.compare.best')}` : ''}`}
              variant={best ? 'label' : 'detail'}
              color={best ? 'accent' : 'text'}
              align={stacked ? undefined : 'right'}
              tabular
              maxScale={maxScale}
              style={cellStyle}
            >
              {stacked ? `${letters[index]}: ${text}` : text}
            </Text>
          ))}
        </Row>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  table: { paddingVertical: space.xs, gap: 0 },
  head: { justifyContent: 'flex-end', paddingVertical: space.sm },
  line: { paddingVertical: 10, rowGap: 2, borderTopWidth: 1, borderColor: colors.outline },
  first: { borderTopWidth: 0 },
  label: { flex: 1 },
  grow: { flexGrow: 1 },
  wholeLine: { width: '100%' },
}));
