import { toast } from '../../components/toast';
import { useBusinessActions, type BusinessFile } from '../../data/business';
import type { Picked } from '../../services/files/types';

/** Keeps whatever a picker returns as the profile's file of that kind. */
export function useKeepPicked(kind: BusinessFile) {
  const { setFile } = useBusinessActions();
  return (picking: Promise<Picked>) =>
    void picking
      .then((picked) =>
        picked.status === 'picked' && picked.files[0] ? setFile(kind, picked.files[0]) : undefined,
      )
      .catch(toast.error);
}
