import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { groupedSiret } from '../../../core/business/identifiers';
import {
  completeProfileFormSchema,
  profileFormSchema,
  type Profile,
  type ProfileForm,
} from '../../../core/business/profileForm';
import type { Business } from '../../../core/records/business';
import { useKeptForm } from '../../data/keptInput';
import { useSession } from '../../data/session';

export interface ProfileSectionProps {
  control: Control<ProfileForm, unknown, Profile>;
}

export function useProfileForm(business: Business, { mustBeComplete = false } = {}) {
  const { email } = useSession();
  const form = useForm<ProfileForm, unknown, Profile>({
    resolver: zodResolver(mustBeComplete ? completeProfileFormSchema : profileFormSchema),
    defaultValues: {
      ...business,
      registrationNo: groupedSiret(business.registrationNo),
      email: business.email || (email ?? ''),
    },
  });
  return { ...form, forget: useKeptForm({ key: 'profile' }, form) };
}
