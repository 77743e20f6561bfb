import { useController, useWatch } from 'react-hook-form';
import { compact, hasSiretChecksum, vatNumberOf } from '../../../core/business/identifiers';
import type { ProfileForm } from '../../../core/business/profileForm';
import type { ProfileSectionProps } from './useProfileForm';

type Basis = Pick<ProfileForm, 'registrationNo' | 'vatMode'>;

/** A business without VAT has a number only if it asked for one, so none is made up for it. */
function suggestionFor({ registrationNo, vatMode }: Basis): string {
  const siret = compact(registrationNo);
  return vatMode !== 'exempt' && hasSiretChecksum(siret) ? vatNumberOf(siret) : '';
}

/** Keeps the VAT number in step with the SIRET and the scheme, until the user writes their own. */
export function useVatNoSuggestion(control: ProfileSectionProps['control']) {
  const [registrationNo, vatMode] = useWatch({ control, name: ['registrationNo', 'vatMode'] });
  const { value, onChange } = useController({ control, name: 'vatNo' }).field;
  const basis = { registrationNo, vatMode };
  return (change: Partial<Basis>) => {
    if (value === '' || value === suggestionFor(basis)) onChange(suggestionFor({ ...basis, ...change }));
  };
}
