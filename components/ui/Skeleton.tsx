import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '@/styles/theme';
import { radius } from '@/styles/tokens';
import { Card } from './Card';
import { Column } from './Stack';

const lineWidths = ['55%', '85%', '35%'] as const;

/** The outline of cards that are still loading. */
export function Skeleton({ cards = 3 }: { cards?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          {lineWidths.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { height: 16, borderRadius: radius.xs, backgroundColor: colors.sunken },
}));
