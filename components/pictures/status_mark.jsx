import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faMountain } from '@fortawesome/free-solid-svg-icons/faMountain';
import { Icon } from '../controls/icon';

export function StatusMark({ climbed }) {
  return <Icon shape={climbed ? faCircleCheck : faMountain} size={24} colour={climbed ? 'green' : 'rock'} />;
}
