import type { TalkSkill } from '@/core/api/generated';

export const SKILL_LABELS: Record<TalkSkill, string> = {
  first_words: 'First words',
  little_sentences: 'Little sentences',
  turn_taking: 'Turn-taking',
  understanding: 'Understanding',
};
