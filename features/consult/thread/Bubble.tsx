import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';

type Props = {
  body: string;
  look: 'mine' | 'theirs' | 'refused';
  /** Makes the bubble a button, with `label` for screen readers. */
  press?: { label: string; onPress: () => void };
};

export function Bubble({ body, look, press }: Props) {
  const styles = useStyles();
  const style = [styles.bubble, look !== 'theirs' && styles.right, styles[look]];
  const text = (
    // On Android, selectable text would swallow the press.
    <Text testID="message" color={look === 'mine' ? 'onBrand' : 'text'} selectable={press ? undefined : true}>
      {body}
    </Text>
  );
  if (!press) return <View style={style}>{text}</View>;
  return (
    <Touchable aria-label={press.label} onPress={press.onPress} onLongPress={press.onPress} style={style}>
      {text}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  bubble: {
    maxWidth: '84%',
    borderRadius: radius.card,
    borderWidth: 1,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
  right: { alignSelf: 'flex-end', borderBottomRightRadius: space.xs },
  mine: { backgroundColor: colors.brand, borderColor: colors.brand },
  refused: { backgroundColor: colors.card, borderColor: colors.danger },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: space.xs,
    backgroundColor: colors.card,
    borderColor: colors.outline,
  },
}));
