import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useLargeText } from '@/hooks/useTextScale';
import { themedStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';

export function Invitation() {
  const { t } = useTranslation();
  const styles = useStyles();
  const large = useLargeText();
  return (
    <Card variant="tint">
      <Row gap="md">
        {!large && (
          <View style={styles.circle}>
            <Icon name="people" color="accent" />
          </View>
        )}
        <Column fill>
          <Text variant="strong">{t('consult.list.invitation')}</Text>
          <Text variant="detail" color="accent">
            {t('consult.list.invitationDetail')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  circle: { padding: space.md, borderRadius: radius.pill, backgroundColor: colors.card },
}));
