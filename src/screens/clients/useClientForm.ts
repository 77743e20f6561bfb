import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { BLANK_RECIPIENT, clientDetailsSchema, type ClientDetails } from '../../../core/records/client';
import { pairedPhone } from '../../../core/text/phone';

// A consumer's form hides the company's fields, so they must not reach a document unseen.
const formSchema = clientDetailsSchema
  .extend({ phone: clientDetailsSchema.shape.phone.transform(pairedPhone) })
  .transform((details) =>
    details.kind === 'business' ? details : { ...details, company: '', registrationNo: '', vatNo: '' },
  );

export const useClientForm = (initial?: Partial<ClientDetails> | null) =>
  useForm<ClientDetails>({
    resolver: zodResolver(formSchema),
    defaultValues: { ...BLANK_RECIPIENT, notes: '', ...initial },
  });
