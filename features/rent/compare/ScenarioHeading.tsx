import { View } from 'react-native';
import { Figure } from '@/components/ui/Figure';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatWon } from '@/lib/format';
import { themedStyles } from '@/styles/theme';
import { radius } from '@/styles/tokens';
import { calculateProfit } from '../rules/profit';
import type { NamedFigures } from '../rules/scenario';

/** A scenario's letter in the comparison, its name and its monthly net. */
export function ScenarioHeading({
  letter,
  scenario,
}: {
  letter: string | undefined;
  scenario: NamedFigures;
}) {
  const styles = useStyles();
  const { net } = calculateProfit(scenario);
  return (
    <Row gap="md">
      <View style={[styles.circle, letter ? styles.chosen : styles.open]}>
        <Text variant="heading" color="accent" maxScale={1.25}>
          {letter}
        </Text>
      </View>
      <Column fill>
        <Text variant="detail" color="muted">
          {scenario.name}
        </Text>
        <Figure variant="figure" color={net < 0 ? 'danger' : 'text'}>
          {formatWon(net)}
        </Figure>
      </Column>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  circle: {
    width: 40,
    height: 40,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  chosen: { backgroundColor: colors.accentTint },
  open: { borderWidth: 2, borderColor: colors.fieldOutline },
}));
