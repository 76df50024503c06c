import { useWording } from '../../state/use_wording';
import { NoticeCard } from './notice_card';

/** A closed summit's or a border's rule; nothing for a peak that has none. */
export function AccessCaution({ peak, testID }) {
  const text = useWording().localText(peak, 'access');
  return text ? <NoticeCard testID={testID} tone="caution" text={text} /> : null;
}
