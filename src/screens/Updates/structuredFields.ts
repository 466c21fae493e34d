import type { IconName } from '../../components/ui';
import type { Ratings, Wellbeing } from '../../services/updates';
import type { Tone } from '../../theme/tokens';

export const UPDATE_KINDS = ['academic', 'life'] as const;

export const WELLBEING_LEVELS = ['good', 'fair', 'poor'] as const;

export const WELLBEING_ASPECTS: { aspect: keyof Wellbeing; icon: IconName; tone: Tone }[] = [
  { aspect: 'mood', icon: 'happy', tone: 'amber' },
  { aspect: 'meals', icon: 'restaurant', tone: 'green' },
  { aspect: 'sleep', icon: 'moon', tone: 'violet' },
  { aspect: 'health', icon: 'heart', tone: 'blue' },
];

export const SKILLS: (keyof Ratings)[] = ['speaking', 'listening', 'reading', 'writing'];
