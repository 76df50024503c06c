import * as v from 'valibot';
import { isTimestamp } from '../days.js';

export const Timestamp = v.custom((text) => typeof text === 'string' && isTimestamp(text));

export const Uuid = v.pipe(v.string(), v.uuid(), v.toLowerCase());

/** Whether it is a real day is a kind's own check, which has its own error. */
export const DayText = v.string();
