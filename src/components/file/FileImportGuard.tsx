import { usePreventRemove } from '@react-navigation/native';

import { useServices } from '../../context/ServicesContext';

interface FileImportGuardProps {
  isAdding: boolean;
}

/** Keeps a form open while its files are being added. A reopened form would not know to wait for them. */
export function FileImportGuard({ isAdding }: FileImportGuardProps): null {
  const { snackbar } = useServices();
  usePreventRemove(isAdding, () => snackbar.show('One moment: your files are being added.'));
  return null;
}
