import { useTranslation } from 'react-i18next';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { lectureToContinue, standingIn } from '../rules/course';
import type { Lecture, Topic } from '../rules/lecture';
import { resumePosition } from '../rules/progress';
import { useAllProgress } from '../useProgress';
import { standingText } from '../wording';
import { ContinueCard } from './ContinueCard';
import { CourseCard } from './CourseCard';

/** Where the member stands in the listed lectures: all of them, or one topic's. */
export function Overview({ lectures, topic }: { lectures: Lecture[]; topic?: Topic }) {
  const { t } = useTranslation();
  const progress = useAllProgress();
  const begun = lectureToContinue(lectures, progress);
  const standing = standingIn(lectures, progress);
  return (
    <>
      {begun && <ContinueCard lecture={begun} position={resumePosition(begun, progress[begun.id])} />}
      {topic ? (
        <CourseCard topic={topic} standing={standing} />
      ) : (
        <SectionLabel title={t('learn.list.all')} detail={standingText(t, standing)} />
      )}
    </>
  );
}
