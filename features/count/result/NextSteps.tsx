import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Pinned } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { goBack } from '@/components/ui/TopBar';
import { space } from '@/styles/tokens';
import { NextPhotoSheet } from '../NextPhotoSheet';
import type { NextPhoto } from '../rules/job';
import { useJob, useSetJob } from '../useJob';

export function NextSteps() {
  const { t } = useTranslation();
  const severalTrays = useJob((job) => job.trays.length > 1);
  const setJob = useSetJob();
  const [asking, setAsking] = useState(false);
  const toCamera = (next: NextPhoto) => {
    setJob({ next });
    goBack('/count');
  };

  return (
    <Pinned bottom>
      <Row>
        <Button
          variant="outline"
          label={t('count.result.addTray')}
          onPress={() => toCamera('add')}
          style={styles.button}
        />
        <Button
          label={t('count.result.again')}
          onPress={() => (severalTrays ? setAsking(true) : toCamera('new'))}
          style={styles.button}
        />
      </Row>
      {asking && <NextPhotoSheet onChoose={toCamera} onClose={() => setAsking(false)} />}
    </Pinned>
  );
}

// Side by side with large text too: the photo needs the height.
const styles = StyleSheet.create({ button: { flex: 1, alignSelf: 'stretch', paddingHorizontal: space.sm } });
