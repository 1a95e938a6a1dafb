import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/styles/tokens';
import type { Topic } from './rules/lecture';

export const topicLooks: Record<Topic, { icon: IconName; tone: Tone }> = {
  otc: { icon: 'bandage', tone: 'accent' },
  rx: { icon: 'document-text', tone: 'info' },
  supplement: { icon: 'leaf', tone: 'warning' },
  expansion: { icon: 'storefront', tone: 'violet' },
};
