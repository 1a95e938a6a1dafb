import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatClock } from '@/lib/format';
import { themedStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';
import type { Playback } from '../player/playback';
import { chapterAt, chaptersOf, type Chapter, type Section } from '../rules/notes';

export function Notes({ sections, playback }: { sections: Section[]; playback: Playback }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const chapters = chaptersOf(sections);
  const current = useStore(playback.store, ({ position }) => chapterAt(chapters, position));
  return (
    <>
      <SectionLabel title={t('learn.notes.title')} />
      <Card style={styles.card}>
        {sections.map(({ chapter, text }, index) => (
          <View key={index} style={[styles.section, chapter && chapter === current && styles.current]}>
            {chapter && (
              <ChapterRow
                chapter={chapter}
                isCurrent={chapter === current}
                onPress={() => playback.playFrom(chapter.start)}
              />
            )}
            {text ? (
              <Text selectable color="neutral" style={chapter ? styles.underChapter : styles.alone}>
                {text}
              </Text>
            ) : null}
          </View>
        ))}
      </Card>
    </>
  );
}

function ChapterRow({
  chapter,
  isCurrent,
  onPress,
}: {
  chapter: Chapter;
  isCurrent: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const clock = formatClock(chapter.start);
  const name = `${clock} ${chapter.title}`;
  return (
    <Touchable aria-label={isCurrent ? t('learn.notes.current', { name }) : name} onPress={onPress}>
      <Row style={styles.chapter}>
        <View style={[styles.clock, isCurrent && styles.currentClock]}>
          <Text variant="tag" color={isCurrent ? 'onBrand' : 'accent'} tabular>
            {clock}
          </Text>
        </View>
        <Text variant="strong" style={styles.title}>
          {chapter.title}
        </Text>
        {isCurrent && <Icon name="stats-chart" size={16} color="accent" />}
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: space.xs, gap: 0 },
  section: { paddingHorizontal: space.md, borderRadius: radius.field },
  current: { backgroundColor: colors.accentTint },
  chapter: { paddingVertical: space.sm },
  title: { flex: 1 },
  clock: {
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  currentClock: { backgroundColor: colors.brand },
  underChapter: { paddingBottom: space.md },
  alone: { paddingVertical: space.md },
}));
