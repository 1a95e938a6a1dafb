import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { themedStyles } from '@/styles/theme';
import { radius, size } from '@/styles/tokens';

export function PlayDisc({ icon }: { icon: 'play' | 'pause' }) {
  const styles = useStyles();
  return (
    <View style={[styles.disc, icon === 'play' && styles.triangle]}>
      <Icon name={icon} size={26} color="brand" />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  disc: {
    width: size.control,
    height: size.control,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onBrand,
  },
  // A triangle looks centred a little to the right of the middle.
  triangle: { paddingLeft: 3 },
}));
