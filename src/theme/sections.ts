import type { IconName } from '../components/ui';
import type { Section } from '../services/alerts';
import type { Tone } from './tokens';

/** The icon and tint by which a section is recognized everywhere. */
export const sectionStyles: Record<Section | 'map', { icon: IconName; tone: Tone }> = {
  academic: { icon: 'book', tone: 'blue' },
  life: { icon: 'sunny', tone: 'brand' },
  questions: { icon: 'chatbubbles', tone: 'green' },
  allowance: { icon: 'wallet', tone: 'amber' },
  home_school: { icon: 'school', tone: 'violet' },
  gallery: { icon: 'images', tone: 'red' },
  lessons: { icon: 'videocam', tone: 'blue' },
  notices: { icon: 'megaphone', tone: 'amber' },
  documents: { icon: 'document-text', tone: 'navy' },
  health: { icon: 'medkit', tone: 'red' },
  map: { icon: 'map', tone: 'green' },
};
