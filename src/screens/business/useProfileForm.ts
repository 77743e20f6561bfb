import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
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
    defaultValues: { ...business, email: business.email || (email ?? '') },
  });
  return { ...form, forget: useKeptForm({ key: 'profile' }, form) };
}
