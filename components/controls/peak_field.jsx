import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { findPeak } from '../../rules/catalogue.js';
import { useWording } from '../../state/use_wording';
import { Field } from './field';
import { PickerButton } from './picker_button';

/** Shows a form's peak. A tap leads to the picker. */
export function PeakField({ peakId, ...rest }) {
  const { t, fullName } = useWording();
  return (
    <Field label={t('climb.peak')}>
      <PickerButton label={t('climb.peak')} value={fullName(findPeak(peakId))} icon={faChevronDown} {...rest} />
    </Field>
  );
}
