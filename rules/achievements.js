import definitions from '../assets/data/achievements.json' with { type: 'json' };
import { PEAKS } from './catalogue.js';
import { peaksOfRange, tally } from './progress.js';

export const ACHIEVEMENTS = definitions;

export const findAchievement = (id) => definitions.find((achievement) => achievement.id === id);

function peaksThatCount({ kind, range_id }) {
  if (kind === 'range') return peaksOfRange(range_id);
  if (kind === 'difficulty') return PEAKS.filter((peak) => ['hard', 'very_hard'].includes(peak.difficulty));
  return PEAKS;
}

export function achievementProgress(achievement, climbed) {
  const { done, total } = tally(peaksThatCount(achievement), climbed);
  const needed = achievement.threshold ?? total;
  return { done: Math.min(done, needed), needed };
}

export function achievementsMet(climbed) {
  return definitions.filter((achievement) => {
    const { done, needed } = achievementProgress(achievement, climbed);
    return done === needed;
  });
}
